import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroupItem } from './card.tsx';
import { useBottomInset } from './insets.ts';
import { ListCell } from './list-cell.tsx';
import { SPACING } from './tokens.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'contentContainerStyle'> {
  onRefresh?: () => Promise<unknown>;
  /** Draws all rows as one `RowGroup`. */
  isGrouped?: boolean;
  /** False for a list that forms several groups from `RowGroupItem`s. */
  hasGaps?: boolean;
  /** Room for something that floats over the end of the list. */
  extraBottomPadding?: number;
}

/** A virtualized list with the screen's margins and pull to refresh. */
export function List<Item>({
  onRefresh,
  isGrouped = false,
  hasGaps = !isGrouped,
  extraBottomPadding = 0,
  renderItem,
  ...props
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg + extraBottomPadding;
  const rowCount = props.data?.length ?? 0;

  function renderGroupedItem(info: ListRenderItemInfo<Item>): ReactElement {
    return (
      <RowGroupItem isFirst={info.index === 0} isLast={info.index === rowCount - 1}>
        {renderItem?.(info)}
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // On Android, a sheet shares a drag with its list only through nested scrolling.
      nestedScrollEnabled
      // The default keeps the old first row in view, which hides a record added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      renderItem={isGrouped ? renderGroupedItem : renderItem}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
