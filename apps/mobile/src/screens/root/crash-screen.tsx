import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { AppearanceProvider } from './appearance-provider.tsx';

/** The root error boundary. The stored preferences may be what failed, so it follows the phone's. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider preferences={{ language: 'system', appearance: 'system' }}>
      <CrashMessage onRetry={retry} />
    </AppearanceProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
