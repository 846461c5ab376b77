import type { PropertyCard } from '@realtor/domain/properties/property';
import { isListingAvailable } from '@realtor/domain/selections/selection';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openDraft } from '../../features/selections/navigation.ts';
import { useDraft, useDraftToggle } from '../../features/selections/use-draft.ts';
import { BottomBar } from '../../ui/bottom-bar.tsx';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useBottomInset } from '../../ui/insets.ts';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useRequestSelection } from '../selections/use-request-selection.ts';

/** Books a showing and fills the draft selection. Once the listing is in the draft, the main button opens it. */
export function PropertyActions({
  property,
  requestId,
}: {
  property: PropertyCard;
  requestId: string | undefined;
}): ReactNode {
  const { t } = useTranslation(['properties', 'search']);
  const { draftId, clientName } = useRequestSelection(requestId);
  const { isSelected, toggle } = useDraftToggle(draftId, property);
  const bottomInset = useBottomInset();
  const size = useDraft(draftId).properties.length;

  function openShowingForm(): void {
    router.push({ pathname: '/showings/new', params: { propertyId: property.id, requestId } });
  }

  if (!isListingAvailable(property) && !isSelected) {
    return <View style={{ height: bottomInset }} />;
  }
  return (
    <BottomBar>
      {clientName && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('search:results.forClient', { clientName })}
        </Text>
      )}
      {isSelected ? (
        <View style={styles.actions}>
          <IconButton
            variant="secondary"
            icon={CalendarPlus}
            label={t('newShowing')}
            onPress={openShowingForm}
          />
          <IconButton variant="muted" icon={Minus} label={t('removeFromSelection')} onPress={toggle} />
          <Button
            label={t('openSelection', { size })}
            onPress={() => openDraft(draftId)}
            style={styles.primary}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button variant="secondary" icon={CalendarPlus} label={t('showing')} onPress={openShowingForm} />
          <Button label={t('addToSelection')} onPress={toggle} style={styles.primary} />
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  primary: { flex: 1 },
});
