import type { Showing } from '@realtor/domain/showings/showing';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showingsCollection } from '../../features/showings/showings-collection.ts';
import { useRecord } from '../../offline/hooks.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';

interface ShowingContentProps {
  /** Keeps the first version that loads, so that a sync never takes a form and its text away. */
  isSnapshot?: boolean;
  children: (showing: Showing) => ReactNode;
}

/** Shows the showing that the URL names, or the reason why there is none. */
export function ShowingContent({ isSnapshot, children }: ShowingContentProps): ReactNode {
  const { t } = useTranslation('showings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, status } = useRecord(showingsCollection, id);
  const [snapshot, setSnapshot] = useState<Showing | null>(null);
  if (isSnapshot && record && !snapshot) {
    setSnapshot(record);
  }
  const showing = snapshot ?? record;
  if (showing) {
    return children(showing);
  }
  return (
    <CacheContent
      status={status}
      skeleton={<CardListSkeleton cardCount={3} />}
      offlineMessage={t('neverDownloaded')}
    >
      <NotFoundState />
    </CacheContent>
  );
}
