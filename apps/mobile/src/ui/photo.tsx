import type { Image as ImageSource } from '@realtor/domain/media/image';
import { Image } from 'expo-image';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { createStyles } from './theme.ts';

const FADE_DURATION_MS = 150;

interface PhotoProps {
  image: ImageSource | null | undefined;
  /** Which rendition `image.url` points to. With the id, it is the cache key. */
  size?: 'card' | 'full';
  thumbhash?: string | null;
  contentFit?: 'cover' | 'contain';

  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
}

/**
 * Decorative: its parent carries the label. It fades in from its thumbhash.
 * A placeholder shows when there is no photo or it cannot be loaded.
 */
export function Photo({
  image,
  size = 'card',
  thumbhash,
  contentFit = 'cover',

  style,
}: PhotoProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Building} size={24} color="textSecondary" />
      {image && (
        <Image
          source={{ uri: image.url, cacheKey: `${image.id}-${size}` }}
          recyclingKey={image.id}
          placeholder={thumbhash ? { thumbhash } : null}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
