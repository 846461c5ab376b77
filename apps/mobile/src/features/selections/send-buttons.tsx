import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { Button } from '../../ui/button.tsx';
import { SPACING } from '../../ui/tokens.ts';
import type { SendMethod } from './send-draft.ts';

interface SendButtonsProps {
  /** The method of the send in progress. */
  busyMethod: SendMethod | null;
  isDisabled: boolean;
  onSend: (method: SendMethod) => void;
}

export function SendButtons({ busyMethod, isDisabled, onSend }: SendButtonsProps): ReactNode {
  const { t } = useTranslation('selections');
  const { user } = useUserScope();
  const getButtonProps = (method: SendMethod) => ({
    label: t(`send.methods.${method}`),
    isBusy: busyMethod === method,
    isDisabled: isDisabled || (busyMethod !== null && busyMethod !== method),
    onPress: () => onSend(method),
  });
  return (
    <>
      {hasAgentRights(user) && <Button icon={Mail} {...getButtonProps('email')} />}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Share}
          isCompact
          style={styles.messenger}
          {...getButtonProps('messenger')}
        />
        <Button variant="secondary" isCompact style={styles.myself} {...getButtonProps('myself')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  messenger: { flex: 1, paddingVertical: 14 },
  myself: { paddingHorizontal: SPACING.lg },
});
