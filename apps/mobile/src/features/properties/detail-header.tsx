import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../ui/go-back.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { StatusBarScrim } from '../../ui/status-bar-scrim.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

export const DETAIL_HEADER_HEIGHT = 56;

interface DetailHeaderProps {
  title: string;
  /** False while the photos are behind the header, when only its buttons show. */
  isOpaque: boolean;
  action: ReactNode;
}

export function DetailHeader({ title, isOpaque, action }: DetailHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isOpaque && styles.opaque,
        { paddingTop: top, height: top + DETAIL_HEADER_HEIGHT },
      ]}
    >
      {!isOpaque && <StatusBarScrim />}
      <IconButton variant="surface" icon={ChevronLeft} label={t('back')} onPress={goBack} />
      {isOpaque && (
        <Text variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  opaque: {
    pointerEvents: 'auto',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, textAlign: 'center' },
}));
