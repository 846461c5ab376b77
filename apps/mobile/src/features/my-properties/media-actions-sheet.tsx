import type { MediaKind } from '@realtor/domain/media/image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { canRetryUpload } from '../../files/file-errors.ts';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { Photo } from '../../ui/photo.tsx';
import { RADII } from '../../ui/tokens.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorText } from '../../ui/use-error-text.ts';
import type { MediaItem, MediaItems } from './use-media-items.ts';

const PREVIEW_HEIGHT_RATIO = 0.22;

interface MediaActionsSheetProps {
  kind: MediaKind;
  media: MediaItems;
  item: MediaItem;
  onClose: () => void;
}

/** Everything that dragging does, and more, as a menu that screen readers can use. */
export function MediaActionsSheet({ kind, media, item, onClose }: MediaActionsSheetProps): ReactNode {
  const { t } = useTranslation(['myProperties', 'uploads', 'common']);
  const { translateCode } = useErrorText();
  const { height } = useWindowDimensions();
  const confirm = useConfirm();
  const queue = useUploadQueues()[kind];
  const { upload } = item;
  const index = media.items.indexOf(item);
  const canMoveEarlier = index > 0 && index < media.movableCount;

  async function removeItem(): Promise<void> {
    const question = {
      title: t(`media.${kind}.deleteTitle`),
      message: t('media.deleteMessage'),
      confirmLabel: t('common:delete'),
    };
    if (upload || (await confirm(question))) {
      media.remove(item);
    }
  }

  const actions: SheetAction[] = [];
  if (upload?.errorCode && canRetryUpload(upload.errorCode)) {
    actions.push({ icon: RotateCw, label: t('uploads:retry'), onPress: () => queue.startUploads([upload]) });
  }
  if (canMoveEarlier && kind === 'photo') {
    actions.push({ icon: Star, label: t('media.setAsMain'), onPress: () => media.moveTo(item, 0) });
  }
  if (canMoveEarlier) {
    actions.push({
      icon: ArrowLeft,
      label: t('media.moveEarlier'),
      onPress: () => media.moveTo(item, index - 1),
    });
  }
  if (index < media.movableCount - 1) {
    actions.push({
      icon: ArrowRight,
      label: t('media.moveLater'),
      onPress: () => media.moveTo(item, index + 1),
    });
  }
  const removeLabel = t(upload ? 'uploads:remove' : 'common:delete');
  actions.push({ icon: Trash, label: removeLabel, isDestructive: true, onPress: removeItem });

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t(`media.${kind}.name`, { position: index + 1 })}
      subtitle={upload?.errorCode ? translateCode(upload.errorCode) : undefined}
      actions={actions}
    >
      <Photo
        image={item}
        contentFit={kind === 'plan' ? 'contain' : 'cover'}
        style={[styles.preview, { height: height * PREVIEW_HEIGHT_RATIO }]}
      />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ preview: { flexShrink: 1, borderRadius: RADII.card } });
