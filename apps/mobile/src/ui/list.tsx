import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from './insets.ts';
import { SPACING } from './tokens.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'contentContainerStyle'> {
  onRefresh?: () => Promise<unknown>;
  /** False for rows that touch, such as `RowGroupItem`. */
  hasGaps?: boolean;
  /** Room for something that floats over the end of the list. */
  extraBottomPadding?: number;
}

/** A virtualized list with the screen's margins and pull to refresh. */
export function List<Item>({
  onRefresh,
  hasGaps = true,
  extraBottomPadding = 0,
  ...props
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg + extraBottomPadding;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the old first row in view, which hides a record added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
