import type { MediaKind } from '@realtor/domain/media/image';
import Camera from 'lucide-react-native/icons/camera';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canRetryUpload } from '../../files/file-errors.ts';
import { UploadProgress } from '../../files/upload-progress.tsx';
import type { QueuedUpload } from '../../files/upload-queue.ts';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Icon } from '../../ui/icon.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { PHOTO_COLORS, RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { MediaItem } from './use-media-items.ts';

export const DRAG_DELAY_MS = 300;
/** The tiles have a fixed size, so their text cannot grow as much as the rest. */
const MAX_TILE_FONT_SCALE = 1.15;

interface MediaTileProps {
  kind: MediaKind;
  item: MediaItem;
  name: string;
  isMain: boolean;
  onPress: () => void;
}

export function MediaTile({ kind, item, name, isMain, onPress }: MediaTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('myProperties');
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={isMain ? `${name}, ${t('media.main')}` : name}
        onPress={() => onPress()}
        // The long press that starts a drag must not also count as a tap.
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={playSelectionHaptic}
        style={StyleSheet.absoluteFill}
      >
        <Photo
          image={item}
          thumbhash={item.thumbhash}
          contentFit={kind === 'plan' ? 'contain' : 'cover'}
          style={[styles.photo, kind === 'plan' && styles.plan]}
        />
        {isMain && (
          <View style={styles.mainBadge}>
            <Text variant="badge" color="onAccent" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
              {t('media.main')}
            </Text>
          </View>
        )}
      </Touchable>
      {item.upload && item.upload.status !== 'held' && <UploadOverlay kind={kind} upload={item.upload} />}
    </View>
  );
}

const UploadOverlay = observer(function UploadOverlay({
  kind,
  upload,
}: {
  kind: MediaKind;
  upload: QueuedUpload;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('uploads');
  const queue = useUploadQueues()[kind];
  const { status, errorCode } = upload;
  const canRetry = errorCode !== null && canRetryUpload(errorCode);
  return (
    <View style={styles.overlay}>
      <Text variant="label" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.overlayText}>
        {status === 'uploading'
          ? `${Math.round(queue.progress * 100)}%`
          : t(status === 'failed' ? 'failed' : 'waiting')}
      </Text>
      {status === 'uploading' && <UploadProgress isOverPhoto fraction={queue.progress} />}
      {status === 'failed' && (
        <Touchable
          hitSlop={SPACING.sm}
          onPress={() => (canRetry ? queue.startUploads([upload]) : queue.removeUploads([upload]))}
          style={styles.action}
        >
          <Text
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            style={styles.actionText}
          >
            {t(canRetry ? 'retry' : 'remove')}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

export function AddTile({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('myProperties');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.tile, styles.addTile]}>
      <Icon icon={Camera} size={24} color="accent" />
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {t('media.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.field },
  photo: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  plan: { backgroundColor: PHOTO_COLORS.light },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.accentSoft,
  },
  mainBadge: {
    alignSelf: 'flex-start',
    margin: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.accent,
  },
  overlay: {
    flex: 1,
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    backgroundColor: PHOTO_COLORS.scrim,
    pointerEvents: 'box-none',
  },
  overlayText: { color: PHOTO_COLORS.light, textAlign: 'center', pointerEvents: 'none' },
  action: {
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: RADII.badge,
    backgroundColor: PHOTO_COLORS.light,
  },
  actionText: { color: PHOTO_COLORS.dark },
}));
