import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HasTabBarContext } from './insets.ts';
import { useOpenSheets } from './open-sheets.ts';
import { Text } from './text.tsx';
import { createStyles, useIsDark } from './theme.ts';
import { RADII, SPACING } from './tokens.ts';

const TALL_SNAP_POINTS = ['90%'];
const MAX_FITTED_HEIGHT_RATIO = 0.85;

interface SheetProps {
  isOpen: boolean;
  /** Called once the sheet has gone, whatever closed it. Present a modal or navigate from here. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Fills the screen, for a list. Otherwise the sheet fits its content. */
  isTall?: boolean;
  children: ReactNode;
}

/** The platform's bottom sheet. `children` mount anew each time it opens, and get no side margin when `isTall`. */
export function Sheet({ isOpen, onClose, title, subtitle, isTall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const isDark = useIsDark();
  const { height } = useWindowDimensions();
  const openSheets = useOpenSheets();
  const [isMounted, setIsMounted] = useState(isOpen);
  const [isClosing, setIsClosing] = useState(false);
  useEffect(
    () => (isMounted ? openSheets.addSheet(() => setIsClosing(true)) : undefined),
    [isMounted, openSheets],
  );
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <BottomSheet
      index={isOpen && !isClosing ? 0 : -1}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose
      backgroundStyle={[styles.background, isDark && styles.darkBackground]}
      onClose={() => {
        setIsMounted(false);
        setIsClosing(false);
        onClose();
      }}
    >
      <HasTabBarContext value={false}>
        <View style={isTall ? styles.tall : [styles.fitted, { maxHeight: height * MAX_FITTED_HEIGHT_RATIO }]}>
          <View style={[styles.titles, isTall && styles.tallTitles]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </View>
          {children}
        </View>
      </HasTabBarContext>
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    paddingHorizontal: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  // The dark ground is almost as black as the dimmed screen behind the sheet.
  darkBackground: { backgroundColor: colors.surface },
  fitted: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  tall: { flex: 1 },
  titles: { gap: 2 },
  tallTitles: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
