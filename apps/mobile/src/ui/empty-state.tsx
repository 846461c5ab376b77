import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { RADII, SPACING, type Tone, TONES } from './tokens.ts';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** Takes the place of content that is empty, not found or failed, and says what to do next. Scrolls if too tall. */
export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={36} color={foreground} />
      </View>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.round,
  },
  title: { textAlign: 'center' },
  message: { maxWidth: 326, textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
