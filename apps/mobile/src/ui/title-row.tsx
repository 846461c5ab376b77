import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

/** A card's title with its badges at the end. They move below a title that needs the whole line. */
export function TitleRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="headline" style={styles.title}>
        {title}
      </Text>
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
