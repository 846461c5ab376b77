import type { StaffMember } from '@realtor/domain/staff/staff-member';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffline } from '../../offline/hooks.ts';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { useColors } from '../../ui/theme.ts';
import { HEIGHTS, TRAFFIC_LIGHT_COLORS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { favouritesCollection } from './favourites-collection.ts';
import { useFavouriteIds } from './use-favourite-ids.ts';

export function FavouriteButton({ member: { id, fullName } }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation('staff');
  const showError = useErrorToast();
  const colors = useColors();
  const offline = useOffline();
  const isFavourite = useFavouriteIds().has(id);

  function toggleFavourite(): void {
    playSelectionHaptic();
    offline
      .enqueue(favouritesCollection, {
        kind: 'set',
        recordId: id,
        fullName,
        input: { id, isFavourite: !isFavourite },
      })
      .catch(showError);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={t('favouriteLabel', { fullName })}
      onPress={toggleFavourite}
      style={styles.button}
    >
      <Star
        size={22}
        color={isFavourite ? TRAFFIC_LIGHT_COLORS.yellow : colors.textSecondary}
        fill={isFavourite ? TRAFFIC_LIGHT_COLORS.yellow : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
