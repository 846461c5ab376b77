import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './empty-state.tsx';

/** The state of a search that matches nothing. */
export function NoResultsState({ action }: Pick<EmptyStateProps, 'action'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={action}
    />
  );
}
