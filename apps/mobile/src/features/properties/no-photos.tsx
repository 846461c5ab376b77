import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

/** Fills the photo area of a listing that has none. */
export function NoPhotos(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('properties');
  return (
    <View style={styles.placeholder}>
      <Icon icon={ImageOff} size={32} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t('noPhotos')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
