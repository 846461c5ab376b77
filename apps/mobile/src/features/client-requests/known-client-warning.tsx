import { isRequestClosed } from '@realtor/domain/client-requests/client-request';
import { formatClientLabel } from '@realtor/domain/client-requests/request-formats';
import { router } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { useColleaguesOfClient } from './queries.ts';
import { useRequests } from './use-requests.ts';

interface KnownClientWarningProps {
  /** E.164. */
  phone: string;
  /** The request that is being created or edited, which must not warn about itself. */
  requestId: string;
}

/** The user's own requests are checked in the cache, so that part works offline. */
export function KnownClientWarning({ phone, requestId }: KnownClientWarningProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { requests } = useRequests();
  const colleagueNames = useColleaguesOfClient(phone);
  const ownRequest = requests.find(
    (request) => request.clientPhone === phone && request.id !== requestId && !isRequestClosed(request),
  );
  return (
    <>
      {ownRequest && (
        <Banner
          icon={UserRoundCheck}
          text={t('form.ownClient', { client: formatClientLabel(ownRequest) })}
          onPress={() => router.push(`/requests/${ownRequest.id}`)}
        />
      )}
      {colleagueNames.length > 0 && (
        <Banner
          icon={UserRoundCheck}
          text={t('form.colleagueClient', { names: colleagueNames.join(', ') })}
        />
      )}
    </>
  );
}
