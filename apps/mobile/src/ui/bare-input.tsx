import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useColors, useIsDark } from './theme.ts';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from './tokens.ts';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A themed `TextInput` that fills the box around it. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={useIsDark() ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
}));
