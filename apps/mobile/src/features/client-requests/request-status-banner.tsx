import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { formatRefuseReason } from '@realtor/domain/client-requests/request-formats';
import { formatDate } from '@realtor/domain/formats/dates';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

/** Says until when a request is postponed, or why it is read-only. */
export function RequestStatusBanner({ request }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const now = useNow();
  if (request.postponedUntil !== null) {
    const date = formatDate(request.postponedUntil, now, language);
    return <Banner icon={CirclePause} text={t('step.postponed', { date })} />;
  }
  if (request.status === 'refused') {
    const reason = formatRefuseReason(request, language);
    return <Banner icon={Lock} tone="neutral" text={t('detail.refused', { reason })} />;
  }
  return request.status === 'done' && <Banner icon={Lock} tone="neutral" text={t('detail.done')} />;
}
