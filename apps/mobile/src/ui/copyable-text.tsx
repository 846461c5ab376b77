import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { showSuccessToast } from './toast.tsx';
import { RADII, SPACING } from './tokens.ts';
import { useErrorToast } from './use-error-toast.ts';

/** The user's own text, with a button that copies all of it. */
export function CopyableText({ text, numberOfLines }: { text: string; numberOfLines?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useErrorToast();

  function copyText(): void {
    setStringAsync(text).then(() => showSuccessToast(t('copied')), showError);
  }

  return (
    <View style={styles.box}>
      <Text selectable numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
      <Button
        label={t('copyText')}
        icon={Copy}
        variant="plain"
        isCompact
        style={styles.button}
        onPress={copyText}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: { borderRadius: RADII.field, backgroundColor: colors.background },
  text: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  button: { alignSelf: 'flex-start' },
}));
