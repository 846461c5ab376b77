import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListEntry } from '../../offline/collection-definition.ts';
import { useOffline } from '../../offline/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { RowGroupItem } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { FavouriteButton } from './favourite-button.tsx';

type StaffEntry = ListEntry<StaffMember>;

function getLetter(entry: StaffEntry | undefined): string | undefined {
  return entry?.sortKey[0]?.toUpperCase();
}

/** Each row compares its letter with its neighbours', so no pass over the whole list is needed to group it. */
export function DirectoryList({ entries }: { entries: readonly StaffEntry[] }): ReactNode {
  const { loop } = useOffline();
  return (
    <List
      data={entries}
      hasGaps={false}
      keyExtractor={({ summary }) => summary.id}
      onRefresh={() => loop.refresh()}
      renderItem={({ item, index }) => {
        const letter = getLetter(item) ?? '';
        const isFirst = letter !== getLetter(entries[index - 1]);
        const isLast = letter !== getLetter(entries[index + 1]);
        return (
          <View style={[styles.item, isLast && styles.lastItem]}>
            {isFirst && <SectionTitle title={letter} />}
            <RowGroupItem isFirst={isFirst} isLast={isLast}>
              <ContactRow member={item.summary} />
            </RowGroupItem>
          </View>
        );
      }}
    />
  );
}

function ContactRow({ member }: { member: StaffMember }): ReactNode {
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} avatarUrl={member.avatarUrl} />}
      title={member.fullName}
      subtitle={`${member.position} · ${member.department}`}
      action={<FavouriteButton member={member} />}
      onPress={() => router.push(`/staff/${member.id}`)}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.sm }, lastItem: { paddingBottom: SPACING.md } });
