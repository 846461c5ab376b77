import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InternalRequestList } from '../../features/internal-requests/internal-request-list.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';

export function InternalRequestsScreen(): ReactNode {
  const { t } = useTranslation('internalRequests');
  return (
    <Screen>
      <Header title={t('title')}>
        <IconButton
          icon={Plus}
          label={t('list.create')}
          onPress={() => router.push('/internal-requests/new')}
        />
      </Header>
      <InternalRequestList />
    </Screen>
  );
}
