import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { playSuccessHaptic } from './haptics.ts';
import { Icon } from './icon.tsx';
import { createStyles, useIsDark } from './theme.ts';
import { HEIGHTS, MAX_FONT_SCALE, RADII, TYPOGRAPHY } from './tokens.ts';

const LONG_DURATION_MS = 7000;

const ICONS = {
  success: <Icon icon={CircleCheck} color="background" />,
  error: <Icon icon={CircleAlert} color="background" />,
  warning: <Icon icon={TriangleAlert} color="background" />,
};

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  toast.success(message);
}

/** A repeated `message` replaces its toast instead of stacking on it. */
export function showErrorToast(message: string): void {
  toast.error(message, { id: message, duration: LONG_DURATION_MS });
}

export function showWarningToast(message: string, description?: string): void {
  toast.warning(message, { description, duration: LONG_DURATION_MS });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme={useIsDark() ? 'dark' : 'light'}
      offset={top + HEIGHTS.header}
      icons={ICONS}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{ style: styles.toast, titleStyle: styles.title, descriptionStyle: styles.description }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // Inverted colours set a toast apart from the cards and fields that it covers.
  toast: { borderRadius: RADII.card, backgroundColor: colors.text },
  title: { ...TYPOGRAPHY.bodyMedium, fontWeight: 'normal', color: colors.background },
  description: { ...TYPOGRAPHY.caption, color: colors.surfaceMuted },
}));
