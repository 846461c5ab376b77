import { hasAgentRights, type StaffMember } from '@realtor/domain/staff/staff-member';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../features/staff/use-staff.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { CacheUnavailableState } from '../../ui/cache-unavailable-state.tsx';
import { RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';

interface AgentOptionsProps {
  selectedId: string | undefined;
  excludedId?: string;
  onSelect: (agent: StaffMember) => void;
}

/** The content of a tall sheet: a searchable list of the staff who can own a request. */
export function AgentOptions({ selectedId, excludedId, onSelect }: AgentOptionsProps): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const [query, setQuery] = useState('');
  const { entries, status } = useStaff(query);
  const agents = entries
    .map(({ summary }) => summary)
    .filter((member) => hasAgentRights(member) && member.id !== excludedId);

  function renderEmptyState(): ReactNode {
    if (status === 'loading') {
      return <CardListSkeleton />;
    }
    if (status === 'unavailable') {
      return <CacheUnavailableState />;
    }
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common:noResults.title')}
        message={t('common:noResults.message')}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('transfer.search')} value={query} onChange={setQuery} />
      </Toolbar>
      {agents.length === 0 ? (
        renderEmptyState()
      ) : (
        <List
          data={agents}
          hasGaps={false}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === agents.length - 1}>
              <OptionRow
                label={item.fullName}
                subtitle={`${item.department} · ${item.position}`}
                leading={<Avatar fullName={item.fullName} avatarUrl={item.avatarUrl} size={40} />}
                isSelected={item.id === selectedId}
                onPress={() => onSelect(item)}
              />
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}
