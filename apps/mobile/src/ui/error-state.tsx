import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/failures.ts';
import { EmptyState } from './empty-state.tsx';
import { goBack } from './go-back.ts';
import { useErrorText } from './use-error-text.ts';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Replaces the general sentence of the offline state. */
  offlineMessage?: string;
}

/** The offline, not-found or error state, whichever `error` calls for. */
export function ErrorState({ error, onRetry, offlineMessage }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorText();
  const code = getErrorCode(error);
  const action = { label: t('retry'), onPress: onRetry };
  // A malformed id in a link is the only way that a read gets invalid input.
  if (code === 'not_found' || code === 'invalid_input') {
    return <NotFoundState />;
  }
  if (code === 'no_connection') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('offline.title')}
        message={offlineMessage ?? t('offline.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('loadFailed')}
      message={translateError(error)}
      action={action}
    />
  );
}

export function NotFoundState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('notFound.title')}
      message={message ?? t('notFound.message')}
      action={{ label: t('goBack'), onPress: goBack }}
    />
  );
}
