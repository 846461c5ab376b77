import { INTERNAL_REQUEST_KINDS } from '@realtor/domain/internal-requests/internal-request';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { InternalRequestForm } from './internal-request-form.tsx';

export function NewInternalRequestScreen(): ReactNode {
  const { t } = useTranslation('internalRequests');
  const params = useLocalSearchParams<{ kind?: string; propertyId?: string; requestId?: string }>();
  return (
    <Screen>
      <Header title={t('list.create')} />
      <InternalRequestForm
        initialKind={INTERNAL_REQUEST_KINDS.find((kind) => kind === params.kind) ?? 'legal_check'}
        propertyId={params.propertyId ?? null}
        requestId={params.requestId ?? null}
      />
    </Screen>
  );
}
