import { type ReactNode, use } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { HasTabBarContext, useBottomChromeHeight, useBottomInset } from './insets.ts';
import { createStyles } from './theme.ts';
import { SPACING } from './tokens.ts';

interface BottomBarProps {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds a screen's primary action, above the home indicator and the keyboard. */
export function BottomBar({ children, onLayout }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const hasTabBar = use(HasTabBarContext);
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <KeyboardStickyView offset={{ opened: useBottomChromeHeight() }}>
      <View onLayout={onLayout} style={[styles.bar, !hasTabBar && styles.raised, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  raised: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
