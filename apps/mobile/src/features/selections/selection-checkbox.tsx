import type { PropertyCard } from '@realtor/domain/properties/property';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { createStyles } from '../../ui/theme.ts';
import { HEIGHTS, PHOTO_COLORS, RADII } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { DraftId } from './draft-store.ts';
import { useDraftToggle } from './use-draft.ts';

/** Drawn for the corner of a photo. */
export function SelectionCheckbox({
  property,
  draftId,
}: {
  property: PropertyCard;
  draftId: DraftId;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('selections');
  const { isSelected, toggle } = useDraftToggle(draftId, property);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('draft.select', { address: property.address })}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.circle, isSelected && styles.selected]}>
        {isSelected && <Icon icon={Check} size={18} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: PHOTO_COLORS.light,
    backgroundColor: PHOTO_COLORS.lightScrim,
    // Keeps the white ring visible on a white wall.
    boxShadow: `0 0 3px ${PHOTO_COLORS.scrim}`,
  },
  selected: { backgroundColor: colors.accent },
}));
