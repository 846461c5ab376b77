import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

export function FormHeading({ title, note }: { title: string; note?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md, paddingTop: SPACING.sm },
  note: { flex: 1, textAlign: 'right' },
});
