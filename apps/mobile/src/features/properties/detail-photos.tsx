import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../ui/photo.tsx';
import { HEIGHTS, PHOTO_COLORS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { GalleryTabs } from './gallery-tabs.tsx';
import { NoPhotos } from './no-photos.tsx';
import { PhotoLabel } from './photo-label.tsx';
import { PhotoPager, type PhotoPagerHandle } from './photo-pager.tsx';
import { useImageLabel } from './use-image-label.ts';

/** The height below the status bar. */
export const DETAIL_PHOTO_HEIGHT = 280;

interface DetailPhotosProps {
  gallery: readonly GalleryImage[];
  onOpen: (imageId: string) => void;
}

/** The photos and plans at the top of a listing, running under the status bar. */
export function DetailPhotos({ gallery, onOpen }: DetailPhotosProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const pager = useRef<PhotoPagerHandle>(null);
  const [index, setIndex] = useState(0);
  const getImageLabel = useImageLabel(gallery);

  function renderPage(page: number): ReactNode {
    const image = gallery[page];
    const isPlan = image?.kind === 'plan';
    return (
      image && (
        <Touchable
          aria-label={getImageLabel(image)}
          onPress={() => onOpen(image.id)}
          style={[
            styles.page,
            isPlan && [styles.plan, { paddingTop: top + SPACING.xl, paddingBottom: HEIGHTS.touchTarget }],
          ]}
        >
          <Photo
            image={image}
            thumbhash={image.thumbhash}
            contentFit={isPlan ? 'contain' : 'cover'}
            style={[styles.page, isPlan && styles.plan]}
          />
        </Touchable>
      )
    );
  }

  return (
    <View style={{ height: top + DETAIL_PHOTO_HEIGHT }}>
      {gallery.length === 0 ? (
        <NoPhotos />
      ) : (
        <>
          <PhotoPager
            ref={pager}
            pageCount={gallery.length}
            index={index}
            onIndexChange={setIndex}
            renderPage={renderPage}
          />
          <View style={styles.tabs}>
            <GalleryTabs gallery={gallery} index={index} onSelect={(page) => pager.current?.showPage(page)} />
          </View>
          {index > 0 && <PhotoLabel text={`${index + 1} / ${gallery.length}`} style={styles.counter} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  plan: { backgroundColor: PHOTO_COLORS.light },
  tabs: { position: 'absolute', left: SPACING.lg, bottom: SPACING.xs },
  counter: { position: 'absolute', right: SPACING.lg, bottom: 14 },
});
