import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './number-field.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { useErrorText } from './use-error-text.ts';

export interface FormBinding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** Binds one control to react-hook-form, with its validation issue translated. */
export function useFormField<Values extends FieldValues, Parsed, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Parsed>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  const { translateCode } = useErrorText();
  const { value, onChange, onBlur, ref } = field;
  return {
    value,
    onChange,
    onBlur,
    ref,
    error: fieldState.error && translateCode(fieldState.error.message ?? ''),
  };
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormBinding<Values, Parsed> & TextFieldProps): ReactNode {
  const { onChange, value, error, ...field } = useFormField(control, name);
  return (
    <TextField
      {...field}
      {...props}
      value={value ?? ''}
      error={error ?? props.error}
      onChangeText={onChange}
    />
  );
}

/** An empty field holds null. */
export function FormNumberField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormBinding<Values, Parsed> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactNode {
  const { value, error, ...field } = useFormField(control, name);
  const { translateCode } = useErrorText();
  const errorText = error && (value ?? null) === null ? translateCode('required') : error;
  return <NumberField {...field} {...props} value={value ?? null} error={errorText ?? props.error} />;
}
