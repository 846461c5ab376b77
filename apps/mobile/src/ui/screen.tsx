import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme.ts';
import { SPACING } from './tokens.ts';

/** The root of a screen. `isEdgeToEdge` lets a photo run under the status bar. */
export function Screen({
  children,
  isEdgeToEdge,
}: {
  children: ReactNode;
  isEdgeToEdge?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, !isEdgeToEdge && { paddingTop: top }]}>{children}</View>;
}

/** Controls that stay fixed between the header and a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
