import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { formatFilterParams } from '@realtor/domain/search/filter-params';
import { createRequestFilter } from '@realtor/domain/search/matching';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { openDraft } from '../../features/selections/navigation.ts';
import { PhotoStack } from '../../features/selections/photo-stack.tsx';
import { SelectionCard } from '../../features/selections/selection-card.tsx';
import { useDraft } from '../../features/selections/use-draft.ts';
import { useShowingAgenda } from '../../features/showings/use-showings.ts';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useNow } from '../../ui/use-now.ts';

interface RequestSelectionsTabProps {
  request: ClientRequest;
  isReadOnly: boolean;
}

export function RequestSelectionsTab({ request, isReadOnly }: RequestSelectionsTabProps): ReactNode {
  const { t } = useTranslation('selections');
  const { user } = useUserScope();
  const { properties } = useDraft(request.id);
  const { upcoming } = useShowingAgenda(useNow());
  const hasDraft = !isReadOnly && properties.length > 0;

  if (!hasDraft && request.selections.length === 0) {
    return (
      <EmptyState
        icon={Layers}
        title={t('tab.empty.title')}
        message={t(isReadOnly ? 'tab.empty.readOnlyMessage' : 'tab.empty.message')}
        action={isReadOnly ? undefined : { label: t('findListings'), onPress: () => findListings(request) }}
      />
    );
  }
  return (
    <View style={styles.cards}>
      {hasDraft && (
        <RowGroup>
          <ListRow
            leading={<PhotoStack properties={properties} />}
            title={t('tab.draft')}
            subtitle={t('tab.draftSize', { count: properties.length })}
            onPress={() => openDraft(request.id)}
          />
        </RowGroup>
      )}
      {request.selections.map((selection) => (
        <SelectionCard
          key={selection.id}
          selection={selection}
          upcomingShowings={upcoming}
          canBookShowing={!isReadOnly}
          // The link of a closed request stays public, so its owner can still revoke it.
          canManageLink={request.owner.id === user.id}
        />
      ))}
    </View>
  );
}

/** A sell or let request has no matches; its client is attached on Send selection. */
function findListings(request: ClientRequest): void {
  const filter = createRequestFilter(request);
  if (filter) {
    router.push({ pathname: '/matches', params: { ...formatFilterParams(filter), requestId: request.id } });
  } else {
    router.dismissTo('/');
  }
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
