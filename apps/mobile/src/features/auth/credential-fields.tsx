import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type FormBinding, FormTextField } from '../../ui/form-fields.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import type { TextFieldProps } from '../../ui/text-field.tsx';
import { SPACING } from '../../ui/tokens.ts';

export function EmailField<Values extends FieldValues, Parsed>(
  props: FormBinding<Values, Parsed> & Partial<TextFieldProps>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: FormBinding<Values, Parsed> & TextFieldProps,
): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <View style={styles.toggle}>
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        variant="subtle"
        label={t(isVisible ? 'hidePassword' : 'showPassword')}
        onPress={() => setIsVisible(!isVisible)}
      />
    </View>
  );
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -SPACING.md } });
