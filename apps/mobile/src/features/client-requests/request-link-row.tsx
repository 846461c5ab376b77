import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

interface RequestLinkRowProps {
  request: { id: string; number: number; clientName: string };
}

/** The client request that another record refers to, as a row of a `RowGroup`. */
export function RequestLinkRow({ request }: RequestLinkRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={ClipboardList} size={ROW_LEADING_SIZE} />}
      title={request.clientName}
      subtitle={formatRequestNumber(request.number)}
      onPress={() => router.push(`/requests/${request.id}`)}
    />
  );
}
