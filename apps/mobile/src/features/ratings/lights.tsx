import type { Light } from '@realtor/domain/ratings/rating';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, RADII, SPACING, type Tone, TRAFFIC_LIGHT_COLORS } from '../../ui/tokens.ts';

export const LIGHT_TONES: Record<Light, Tone> = { red: 'danger', yellow: 'warning', green: 'success' };

const LAMP_ORDER: Light[] = ['red', 'yellow', 'green'];
const LAMP_SIZE = 32;

/** Decorative: its parent carries the label. */
export function LightDot({ light, size }: { light: Light; size: number }): ReactNode {
  const style = { width: size, height: size, borderRadius: RADII.round };
  return <View style={[style, { backgroundColor: TRAFFIC_LIGHT_COLORS[light] }]} />;
}

/** No lamp is lit when `light` is null. */
export function TrafficLight({ light }: { light: Light | null }): ReactNode {
  const { t } = useTranslation('ratings');
  const label = light ? t('trafficLightLabel', { light: t(`lights.${light}`) }) : t('notRated.title');
  return (
    <View role="img" accessible aria-label={label} style={styles.housing}>
      {LAMP_ORDER.map((lamp) => (
        <View
          key={lamp}
          style={[
            styles.lamp,
            lamp === light ? { boxShadow: `0 0 12px ${TRAFFIC_LIGHT_COLORS[lamp]}` } : styles.unlit,
          ]}
        >
          <LightDot light={lamp} size={LAMP_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The housing is dark in both themes.
  housing: {
    gap: 6,
    padding: SPACING.sm + 2,
    borderRadius: RADII.round,
    backgroundColor: DARK_COLORS.background,
  },
  lamp: { borderRadius: RADII.round },
  unlit: { opacity: 0.22 },
});
