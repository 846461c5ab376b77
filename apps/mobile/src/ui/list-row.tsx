import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { joinPhraseWords } from './join-phrase-words.ts';
import { RowFrame, RowTitles } from './row-frame.tsx';
import { Text } from './text.tsx';
import { HEIGHTS, SPACING } from './tokens.ts';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content before the chevron, such as a count or a badge. */
  detail?: ReactNode;
  /** A separate control at the end of the row. It replaces the chevron. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, detail, action, onPress }: ListRowProps): ReactNode {
  const hasAction = Boolean(action);
  return (
    <RowFrame
      onPress={onPress}
      action={hasAction && <View style={styles.action}>{action}</View>}
      contentStyle={styles.content}
    >
      {leading}
      <RowTitles variant="row" title={title} subtitle={subtitle} />
      {detail}
      {onPress && !hasAction && <Icon icon={ChevronRight} color="textSecondary" />}
    </RowFrame>
  );
}

/** A read-only label and its value, which moves below the label when they do not fit on one line. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.valueRow}>
      <Text color="textSecondary" style={styles.valueText}>
        {label}
      </Text>
      <Text variant="bodyMedium" selectable style={styles.valueText}>
        {joinPhraseWords(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: HEIGHTS.button, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  action: { marginLeft: -SPACING.sm, paddingRight: SPACING.md },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  valueText: { flexShrink: 1 },
});
