import type { PropertyCard } from '@realtor/domain/properties/property';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { PHOTO_COLORS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { NoPhotos } from './no-photos.tsx';
import { PhotoLabel } from './photo-label.tsx';
import { PhotoPager } from './photo-pager.tsx';

/** The swipeable photos of a card. The last one says how many more the listing has. */
export function CardPhotos({
  property,
  onPress,
}: {
  property: PropertyCard;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('properties');
  const [index, setIndex] = useState(0);
  const { photos, photoCount, thumbhash } = property;
  const remainingCount = photoCount - photos.length;

  if (photos.length === 0) {
    return (
      <Touchable onPress={onPress} style={styles.page}>
        <NoPhotos />
      </Touchable>
    );
  }

  function renderPage(page: number): ReactNode {
    return (
      <Touchable
        aria-label={t('photo', { position: page + 1, total: photoCount })}
        onPress={onPress}
        style={styles.page}
      >
        <Photo image={photos[page]} thumbhash={page === 0 ? thumbhash : null} style={styles.page} />
        {remainingCount > 0 && page === photos.length - 1 && (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <Text variant="headline" style={styles.scrimText}>
              {t('morePhotos', { count: remainingCount })}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <PhotoPager pageCount={photos.length} index={index} onIndexChange={setIndex} renderPage={renderPage} />
      {photoCount > 1 && <PhotoLabel text={`${index + 1} / ${photoCount}`} style={styles.counter} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: PHOTO_COLORS.scrim },
  scrimText: { color: PHOTO_COLORS.light },
  counter: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
