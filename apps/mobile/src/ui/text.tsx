import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { PHRASE_SEPARATOR, PhraseText } from './phrase-text.tsx';
import { useColors } from './theme.ts';
import { type ColorName, MAX_FONT_SCALE, TYPOGRAPHY } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, children, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const textProps = {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [TYPOGRAPHY[variant], { color: colors[color] }, style],
    ...props,
  };
  const canWrap = props.numberOfLines !== 1;
  return canWrap && typeof children === 'string' && children.includes(PHRASE_SEPARATOR) ? (
    <PhraseText {...textProps}>{children}</PhraseText>
  ) : (
    <NativeText {...textProps}>{children}</NativeText>
  );
}
