import Constants from 'expo-constants';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { useSession } from '../../features/auth/session-context.ts';
import { PreferenceSections } from '../../features/settings/preference-sections.tsx';
import { useSyncStatus } from '../../features/sync/use-sync-status.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Header } from '../../ui/header.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { CallerIdSection } from './caller-id-section.tsx';

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { user } = useUserScope();
  const session = useSession();
  const confirm = useConfirm();
  const { pendingCount, failedCount } = useSyncStatus();

  async function confirmSignOut(): Promise<void> {
    const count = pendingCount + failedCount;
    const message =
      count > 0 ? `${t('signOutUnsent', { count })} ${t('signOutMessage')}` : t('signOutMessage');
    if (await confirm({ title: t('signOutTitle'), message, confirmLabel: t('signOut') })) {
      await session.signOut();
    }
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <PreferenceSections />
        <CallerIdSection />
        <Section title={t('account')}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon={KeyRound} />}
              title={t('auth:change.title')}
              subtitle={user.email}
              onPress={() => router.push('/change-password')}
            />
          </RowGroup>
        </Section>
        <Button variant="danger" icon={LogOut} label={t('signOut')} onPress={confirmSignOut} />
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
