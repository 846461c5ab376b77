import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { IconButton } from '../../ui/icon-button.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { IsDarkContext } from '../../ui/theme.ts';
import { PHOTO_COLORS, SPACING } from '../../ui/tokens.ts';
import { GalleryTabs } from './gallery-tabs.tsx';
import { useImageLabel } from './use-image-label.ts';

const CLOSING_PULL_DISTANCE = 120;
const MAX_ZOOM_SCALE = 5;

interface ZoomGalleryProps {
  gallery: GalleryImage[];
  initialIndex: number;
  onClose: () => void;
}

/** Swipes between images, zooms by pinch or double tap, and closes on a vertical pull. */
export function ZoomGallery({ gallery, initialIndex, onClose }: ZoomGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [index, setIndex] = useState(initialIndex);
  const getImageLabel = useImageLabel(gallery);
  const currentImage = gallery[index];
  const isMotionReduced = useReducedMotion();
  const hasClosed = useSharedValue(false);

  // The library's touch area gets its size a frame after layout. An image shown sooner would ignore a touch.
  function showImages({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    requestAnimationFrame(() => setSize(layout));
  }

  // The library reports `released` on each frame of its return animation: many times, or never with reduced motion.
  function closeOnLongPull({ released, translateY }: VerticalPullOptions): void {
    'worklet';
    if ((released || isMotionReduced) && Math.abs(translateY) > CLOSING_PULL_DISTANCE && !hasClosed.get()) {
      hasClosed.set(true);
      scheduleOnRN(onClose);
    }
  }

  return (
    <IsDarkContext value>
      <View style={styles.backdrop} onLayout={showImages}>
        <Gallery
          ref={galleryRef}
          data={gallery}
          initialIndex={initialIndex}
          keyExtractor={({ id }) => id}
          renderItem={(image) =>
            size ? <FullImage image={image} label={getImageLabel(image)} containerSize={size} /> : <View />
          }
          windowSize={3}
          gap={SPACING.lg}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setIndex}
          onVerticalPull={closeOnLongPull}
        />
        <View style={[styles.bar, styles.header, { top: top + SPACING.sm }]}>
          <IconButton variant="surface" icon={X} label={t('close')} onPress={onClose} />
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {currentImage && getImageLabel(currentImage)}
          </Text>
        </View>
        <View style={[styles.bar, { bottom: bottom + SPACING.sm }]}>
          <GalleryTabs
            gallery={gallery}
            index={index}
            onSelect={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
          />
        </View>
      </View>
    </IsDarkContext>
  );
}

interface FullImageProps {
  image: GalleryImage;
  label: string;
  containerSize: { width: number; height: number };
}

/** The card size lies underneath: it is usually cached, so it shows at once and without a connection. */
function FullImage({ image, label, containerSize }: FullImageProps): ReactNode {
  return (
    <View style={fitContainer(image.width / image.height, containerSize)}>
      <Photo image={image} thumbhash={image.thumbhash} style={StyleSheet.absoluteFill} />
      <Image
        source={{ uri: image.fullUrl, cacheKey: `${image.id}-full` }}
        allowDownscaling={false}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: PHOTO_COLORS.backdrop },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.lg,
    backgroundColor: PHOTO_COLORS.scrim,
  },
});
