import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { CONNECTION_ICONS } from './connection-icons.ts';
import { useSyncStatus } from './use-sync-status.ts';

function openSyncScreen(): void {
  router.push('/sync');
}

/** Says that the phone is out of step with the server, and opens the Sync screen. Otherwise draws nothing. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { connectionState, pendingCount, failedCount } = useSyncStatus();

  if (failedCount > 0 && connectionState !== 'readOnly') {
    const text = t('failedCount', { count: failedCount });
    return <Banner icon={CircleAlert} tone="danger" text={joinPhraseWords(text)} onPress={openSyncScreen} />;
  }
  if (connectionState === 'online') {
    return null;
  }
  const stateText = t(`banner.${connectionState}`);
  const text = pendingCount > 0 ? `${stateText} · ${t('pendingCount', { count: pendingCount })}` : stateText;
  return <Banner icon={CONNECTION_ICONS[connectionState]} text={text} onPress={openSyncScreen} />;
}
