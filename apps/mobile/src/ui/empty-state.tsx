import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Takes the place of content that is empty, not found or failed, and says what to do next. */
export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={36} color={foreground} />
      </View>
      <Text role="heading" variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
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
  centered: { textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
