import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { goBack } from '../../ui/go-back.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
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
      {!isOpaque && <StatusBarScrim height={top + SPACING.lg} />}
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

/** Keeps the status bar legible over any photo. */
function StatusBarScrim({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.8} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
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
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  title: { flex: 1, textAlign: 'center' },
}));
