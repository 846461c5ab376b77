import { formatNumberInput, type NumberInputFormat } from '@realtor/domain/formats/number-input';
import { parseNumber } from '@realtor/domain/formats/numbers';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { useLanguage } from './use-language.ts';

/** On iOS `numeric` has no minus sign, and Android does not know `numbers-and-punctuation`. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps
  extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'>, NumberInputFormat {
  /** Null when the field is empty. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Groups thousands while the user types, and takes either decimal separator. */
export function NumberField({ value, onChange, isDecimal, isSigned, ...props }: NumberFieldProps): ReactNode {
  const language = useLanguage();
  const [typedText, setTypedText] = useState('');
  const format = { isDecimal, isSigned };
  // The typed text is kept while it means `value`, so that an unfinished "54," survives.
  const valueText = String(value ?? '').replace('.', language === 'ru' ? ',' : '.');
  const text = parseNumber(typedText) === value ? typedText : formatNumberInput(valueText, format);
  const unsignedKeyboard = isDecimal ? 'decimal-pad' : 'number-pad';
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : unsignedKeyboard}
      value={text}
      onChangeText={(rawText) => {
        const nextText = formatNumberInput(rawText, format);
        setTypedText(nextText);
        onChange(parseNumber(nextText));
      }}
      {...props}
    />
  );
}
