import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { playSuccessHaptic } from './haptics.ts';
import { createStyles, useIsDark } from './theme.ts';
import { HEIGHTS, MAX_FONT_SCALE, RADII, TYPOGRAPHY } from './tokens.ts';

const LONG_DURATION_MS = 7000;

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  toast.success(message);
}

export function showErrorToast(message: string): void {
  toast.error(message, { duration: LONG_DURATION_MS });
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
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{ style: styles.toast, titleStyle: styles.title, descriptionStyle: styles.description }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { ...TYPOGRAPHY.bodyMedium, fontWeight: 'normal', color: colors.text },
  description: { ...TYPOGRAPHY.caption, color: colors.textSecondary },
}));
