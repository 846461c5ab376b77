import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { useTranslation } from 'react-i18next';

/** Returns the text that says what closing `request` with `action` will do. */
export function useClosureWarning(request: ClientRequest, action: 'refuse' | 'complete'): string {
  const { t } = useTranslation('clientRequests');
  const count = request.mortgageApplications.filter(({ status }) => status === 'submitted').length;
  const warning = t(`${action}.subtitle`);
  return count === 0 ? warning : `${warning} ${t('withdrawal', { count })}`;
}
