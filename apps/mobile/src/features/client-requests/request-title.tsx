import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header.tsx';

interface RequestTitleProps {
  request: ClientRequest;
  /** Makes the client's name the title, with the number below it. */
  showsClientName: boolean;
  /** Buttons at the end of the header. */
  children: ReactNode;
}

/** The header of a request's screen. */
export function RequestTitle({ request, showsClientName, children }: RequestTitleProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { number, creator, owner, clientName } = request;
  const title =
    number === null ? t('detail.untitled') : t('detail.title', { number: formatRequestNumber(number) });

  function getSubtitle(): string | undefined {
    if (showsClientName) {
      return title;
    }
    if (number === null) {
      return t('detail.unnumbered');
    }
    return creator.id === owner.id ? undefined : t('history.createdBy', { name: creator.fullName });
  }

  return (
    <Header title={showsClientName ? clientName : title} subtitle={getSubtitle()}>
      {children}
    </Header>
  );
}
