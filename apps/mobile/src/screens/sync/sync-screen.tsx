import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../features/auth/session-context.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { ConflictCard } from '../../features/sync/conflict-card.tsx';
import { CONNECTION_ICONS } from '../../features/sync/connection-icons.ts';
import { MutationCard } from '../../features/sync/mutation-card.tsx';
import { type SyncRow, useSyncRows } from '../../features/sync/use-sync-rows.ts';
import { type ConnectionState, useSyncStatus } from '../../features/sync/use-sync-status.ts';
import { useObservedValue, useOffline } from '../../offline/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { BottomBar } from '../../ui/bottom-bar.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { List } from '../../ui/list.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { loop } = useOffline();
  const { connectionState } = useSyncStatus();
  const rows = useSyncRows();
  const lastSyncedAt = useObservedValue(() => loop.lastSyncedAt);
  const now = useNow();
  const language = useLanguage();
  const time = lastSyncedAt && formatDayAndTime(lastSyncedAt.toISOString(), now, language);

  return (
    <Screen>
      <Header title={t('title')} subtitle={time ? t('lastSynced', { time }) : undefined} />
      {rows.length === 0 ? (
        <EmptyState
          icon={CONNECTION_ICONS[connectionState]}
          tone={connectionState === 'online' ? 'success' : 'warning'}
          title={t(`empty.${connectionState}.title`)}
          message={t(`empty.${connectionState}.message`)}
        />
      ) : (
        <ChangeList rows={rows} connectionState={connectionState} />
      )}
      <BottomBar>{connectionState === 'readOnly' ? <SignInButton /> : <SyncButton />}</BottomBar>
    </Screen>
  );
}

function ChangeList({
  rows,
  connectionState,
}: {
  rows: SyncRow[];
  connectionState: ConnectionState;
}): ReactNode {
  const { t } = useTranslation('sync');
  const { loop } = useOffline();
  return (
    <>
      {connectionState !== 'online' && (
        <Toolbar>
          <Banner icon={CONNECTION_ICONS[connectionState]} text={t(`notice.${connectionState}`)} />
        </Toolbar>
      )}
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <ChangeRow row={item} />}
        onRefresh={() => loop.refresh()}
      />
    </>
  );
}

function ChangeRow({ row }: { row: SyncRow }): ReactNode {
  const { t } = useTranslation('sync');
  const context = { language: useLanguage(), getDistrictNames: useDistrictNames() };
  switch (row.kind) {
    case 'heading':
      return <SectionTitle title={t(`sections.${row.section}`)} />;
    case 'mutation':
      return <MutationCard mutation={row.mutation} isBlocked={row.isBlocked} context={context} />;
    case 'conflict':
      return <ConflictCard report={row.report} context={context} />;
  }
}

function SyncButton(): ReactNode {
  const { t } = useTranslation('sync');
  const showError = useErrorToast();
  const { loop } = useOffline();
  const [isSyncing, setIsSyncing] = useState(false);

  const syncNow = async (): Promise<void> => {
    setIsSyncing(true);
    await loop.refresh();
    setIsSyncing(false);
    if (loop.lastError !== null) {
      showError(loop.lastError);
    }
  };
  return <Button label={t('syncNow')} isBusy={isSyncing} onPress={() => void syncNow()} />;
}

function SignInButton(): ReactNode {
  const { t } = useTranslation('sync');
  const session = useSession();
  return <Button label={t('signIn')} onPress={() => void session.requireSignIn()} />;
}
