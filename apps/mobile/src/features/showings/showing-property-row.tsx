import { formatPrice, formatPropertySummary } from '@realtor/domain/properties/property-formats';
import { formatPropertyStatus } from '@realtor/domain/properties/property-labels';
import type { ShowingProperty } from '@realtor/domain/showings/showing';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/list-row.tsx';
import { Photo } from '../../ui/photo.tsx';
import { RADII } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const PHOTO_SIZE = 56;

interface ShowingPropertyRowProps {
  property: ShowingProperty;
  /** The title. Without it, the price is. */
  address?: string;
  onPress: () => void;
  action?: ReactNode;
}

export function ShowingPropertyRow({
  property,
  address,
  onPress,
  action,
}: ShowingPropertyRowProps): ReactNode {
  const language = useLanguage();
  const status = property.status === 'active' ? null : formatPropertyStatus(property, language);
  const price = [formatPrice(property, language), status].filter(Boolean).join(' · ');
  const summary = formatPropertySummary(property, language);
  return (
    <ListRow
      title={address ?? price}
      subtitle={address === undefined ? summary : `${price}\n${summary}`}
      leading={<Photo image={property.photo} thumbhash={property.thumbhash} style={styles.photo} />}
      onPress={onPress}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.field },
});
