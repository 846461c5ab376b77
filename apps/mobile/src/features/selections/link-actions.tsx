import { markSelectionSharedEndpoint, revokeSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import type { Selection } from '@realtor/domain/selections/selection';
import { formatShareText } from '@realtor/domain/selections/selection-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { Button } from '../../ui/button.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useSelectionMutation } from './queries.ts';

export function LinkActions({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['selections', 'common']);
  const { shareSheet } = useAdapters();
  const { openUrl } = useExternalApps();
  const showError = useErrorToast();
  const confirm = useConfirm();
  const language = useLanguage();
  const sharing = useSelectionMutation(markSelectionSharedEndpoint, selection);
  const revocation = useSelectionMutation(revokeSelectionEndpoint, selection);

  async function shareLink(): Promise<void> {
    const result = await shareSheet.shareText(formatShareText(selection, language));
    if (result === 'shared' && selection.sentAt === null) {
      await sharing.mutateAsync();
    }
  }

  async function revokeLink(): Promise<void> {
    if (
      await confirm({
        title: t('revoke.title'),
        message: t('revoke.message'),
        confirmLabel: t('revoke.action'),
      })
    ) {
      await revocation.mutateAsync();
      showSuccessToast(t('revoke.done'));
    }
  }

  const buttonProps = { variant: 'plain', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.row}>
      <Button {...buttonProps} label={t('card.open')} onPress={() => openUrl(selection.url)} />
      <Button {...buttonProps} label={t('common:share')} onPress={() => shareLink().catch(showError)} />
      <Button
        {...buttonProps}
        label={t('revoke.action')}
        isBusy={revocation.isPending}
        onPress={() => revokeLink().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
