import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field, useFieldStyles } from './field.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface PickerFieldProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  /** A second line below the value. */
  detail?: string;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  detail,
  icon,
  error,
  hint,
  onPress,
}: PickerFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={[`${label}: ${valueText ?? placeholder}`, detail].filter(Boolean).join(', ')}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, error ? fieldStyles.invalidBox : null]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <View style={styles.value}>
          <Text variant="input" color={valueText === null ? 'textSecondary' : 'text'} numberOfLines={2}>
            {valueText ?? placeholder}
          </Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.md } });
