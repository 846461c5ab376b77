import { hasAgentRights, type StaffMember } from '@realtor/domain/staff/staff-member';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../features/staff/use-staff.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { CacheContent } from '../../ui/cache-content.tsx';
import { List } from '../../ui/list.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { RowListSkeleton } from '../../ui/skeleton.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

interface AgentOptionsProps {
  selectedId: string | undefined;
  excludedId?: string;
  onSelect: (agent: StaffMember) => void;
}

/** A searchable list of the staff who can own a request. */
export function AgentOptions({ selectedId, excludedId, onSelect }: AgentOptionsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const [query, setQuery] = useState('');
  const { entries, status } = useStaff(query);
  const agents = entries
    .map(({ summary }) => summary)
    .filter((member) => hasAgentRights(member) && member.id !== excludedId);

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('transfer.search')} value={query} onChange={setQuery} />
      </Toolbar>
      {agents.length === 0 ? (
        <CacheContent status={status} skeleton={<RowListSkeleton />}>
          <NoResultsState />
        </CacheContent>
      ) : (
        <List
          data={agents}
          isGrouped
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <OptionRow
              label={item.fullName}
              subtitle={`${item.position} · ${item.department}`}
              leading={<Avatar fullName={item.fullName} avatarUrl={item.avatarUrl} size={ROW_LEADING_SIZE} />}
              isSelected={item.id === selectedId}
              onPress={() => onSelect(item)}
            />
          )}
        />
      )}
    </>
  );
}
