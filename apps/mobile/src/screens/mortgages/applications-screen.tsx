import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationList } from '../../features/mortgages/application-list.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation('mortgages');
  return (
    <Screen>
      <Header title={t('list.title')}>
        <IconButton icon={Plus} label={t('list.calculate')} onPress={() => router.push('/mortgage')} />
      </Header>
      <ApplicationList />
    </Screen>
  );
}
