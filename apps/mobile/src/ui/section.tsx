import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingTop: SPACING.xs },
});
