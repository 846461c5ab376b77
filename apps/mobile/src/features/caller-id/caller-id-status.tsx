import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useCallerId } from './caller-id-store.ts';

/** What the system reports, and the steps when it has not allowed the app yet. Read again on foregrounding. */
export const CallerIdStatus = observer(function CallerIdStatus(): ReactNode {
  const { t } = useTranslation('callerId');
  const { callerId } = useAdapters();
  const { hasFailed } = useCallerId();
  const status = useQuery({ queryKey: ['caller-id-status'], queryFn: callerId.getStatus });

  function requestActivation(): void {
    callerId.requestActivation().then(
      () => status.refetch(),
      () => showErrorToast(t('activationFailed')),
    );
  }

  if (status.isPending) {
    return null;
  }
  if (status.data === 'unavailable') {
    return <Banner icon={TriangleAlert} tone="neutral" text={t('unavailable')} />;
  }
  if (status.data !== 'enabled') {
    return <ActivationSteps onActivate={requestActivation} />;
  }
  return hasFailed ? (
    <Banner icon={TriangleAlert} tone="danger" text={t('failed')} />
  ) : (
    <Banner icon={CircleCheck} tone="success" text={t('enabled')} />
  );
});

function ActivationSteps({ onActivate }: { onActivate: () => void }): ReactNode {
  const { t } = useTranslation('callerId');
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [t(`${platform}.step1`), t(`${platform}.step2`), t(`${platform}.step3`)];
  return (
    <Card style={styles.card}>
      <Text variant="headline">{t('disabled')}</Text>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge tone="accent" label={String(index + 1)} />
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      <Button variant="secondary" isCompact label={t(`${platform}.action`)} onPress={onActivate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepText: { flex: 1, paddingTop: 2 },
});
