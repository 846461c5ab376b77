import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, RADII, SPACING, TYPOGRAPHY } from './tokens.ts';

interface FieldProps {
  label?: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, error, hint, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <InlineError text={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function InlineError({ text }: { text: string }): ReactNode {
  const styles = useFieldStyles();
  const lineHeight = TYPOGRAPHY.caption.lineHeight * useFontScale();
  return (
    <View role="alert" aria-live="polite" accessible style={styles.error}>
      <View style={[styles.errorIcon, { height: lineHeight }]}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="caption" color="danger" style={styles.errorText}>
        {text}
      </Text>
    </View>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { justifyContent: 'center' },
  errorText: { flex: 1 },
}));
