import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Icon } from '../../ui/icon.tsx';
import { Photo } from '../../ui/photo.tsx';
import { createStyles } from '../../ui/theme.ts';
import { PHOTO_COLORS, RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

const TILE_WIDTH = 136;
const TILE_HEIGHT = 104;

interface PlanChoiceProps {
  plans: GalleryImage[];
  /** A media id. */
  value: string | null;
  onChange: (mediaId: string) => void;
}

export function PlanChoice({ plans, value, onChange }: PlanChoiceProps): ReactNode {
  const { t } = useTranslation('internalRequests');
  const styles = useStyles();
  return (
    <View style={styles.plans}>
      {plans.map((plan, index) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-label={t('form.plan', { number: index + 1 })}
          aria-checked={plan.id === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(plan.id);
          }}
          style={[styles.tile, plan.id === value && styles.selectedTile]}
        >
          <Photo image={plan} thumbhash={plan.thumbhash} contentFit="contain" style={styles.image} />
          {plan.id === value && (
            <View style={styles.mark}>
              <Icon icon={Check} size={14} color="onAccent" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { overflow: 'hidden', borderRadius: RADII.field, borderWidth: 2, borderColor: colors.border },
  selectedTile: { borderColor: colors.accent },
  image: { width: TILE_WIDTH, height: TILE_HEIGHT, backgroundColor: PHOTO_COLORS.light },
  mark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
