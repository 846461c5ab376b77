import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { HEIGHTS, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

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
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail}
      {onPress && !action && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** A read-only label and its value. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.valueRow}>
      <Text color="textSecondary" style={styles.valueLabel}>
        {label}
      </Text>
      <Text variant="bodyMedium" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  action: { marginLeft: -SPACING.sm, paddingRight: SPACING.md },
  valueRow: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  valueLabel: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
