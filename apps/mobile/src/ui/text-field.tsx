import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { BareInput, type BareInputProps } from './bare-input.tsx';
import { Field, useFieldStyles } from './field.tsx';
import { Text } from './text.tsx';

export interface TextFieldProps extends BareInputProps {
  label: string;
  /** For one of several inputs under a common label. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** A unit such as ₽, or a button. */
  suffix?: ReactNode;
}

/** The return key moves to the next field, unless `onSubmitEditing` is given or the field is multiline. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  suffix,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const movesToNextField = !props.multiline && !props.onSubmitEditing;
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, error ? fieldStyles.invalidBox : null]}
      >
        <BareInput
          aria-label={label}
          style={props.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(movesToNextField && NEXT_FIELD_PROPS)}
          {...props}
        />
        {typeof suffix === 'string' ? (
          <Text variant="input" color="textSecondary">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const NEXT_FIELD_PROPS: BareInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const styles = StyleSheet.create({ multiline: { minHeight: 104, lineHeight: 22, textAlignVertical: 'top' } });
