import { MAX_MEDIA_COUNTS, type MediaKind } from '@realtor/domain/media/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { canRetryUpload } from '../../files/file-errors.ts';
import { FileSourceSheet } from '../../files/file-source-sheet.tsx';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/field.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useErrorText } from '../../ui/use-error-text.ts';
import { GridCell } from './grid-cell.tsx';
import { MediaActionsSheet } from './media-actions-sheet.tsx';
import { AddTile, DRAG_DELAY_MS, MediaTile } from './media-tile.tsx';
import type { MediaItem, MediaItems, MediaSubject } from './use-media-items.ts';

const COLUMN_COUNT = 3;
/** As far as a finger may drift during the tile's long press, whose haptic announces the drag. */
const MAX_HOLD_DRIFT = 10;

type Cell = MediaItem | 'add';

export type ScrollableRef = SortableGridProps<Cell>['scrollableRef'];

interface MediaGridProps {
  subject: MediaSubject;
  media: MediaItems;
  /** Scrolls while an image is dragged near its edge. It must mount with the grid, which assumes offset 0. */
  scrollableRef?: ScrollableRef;
}

export function MediaGrid({ subject, media, scrollableRef }: MediaGridProps): ReactNode {
  const { kind, propertyId, gallery } = subject;
  const { t } = useTranslation('myProperties');
  const queue = useUploadQueues()[kind];
  const [isPicking, setIsPicking] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedItem = media.items.find(({ key }) => key === selectedKey);
  const freeCount = MAX_MEDIA_COUNTS[kind] - media.items.length;
  const status = gallery === null ? 'held' : 'waiting';

  function renderCell(cell: Cell): ReactNode {
    if (cell === 'add') {
      return (
        <GridCell isDraggable={false}>
          <AddTile label={t(`media.${kind}.add`)} onPress={() => setIsPicking(true)} />
        </GridCell>
      );
    }
    const index = media.items.indexOf(cell);
    const isMovable = index < media.movableCount;
    return (
      <GridCell isDraggable={isMovable}>
        <MediaTile
          kind={kind}
          item={cell}
          name={t(`media.${kind}.name`, { position: index + 1 })}
          isMain={kind === 'photo' && index === 0 && isMovable}
          onPress={() => setSelectedKey(cell.key)}
        />
      </GridCell>
    );
  }

  return (
    <>
      <Sortable.Grid<Cell>
        customHandle
        columns={COLUMN_COUNT}
        rowGap={SPACING.sm}
        columnGap={SPACING.sm}
        dragActivationDelay={DRAG_DELAY_MS}
        dragActivationFailOffset={MAX_HOLD_DRIFT}
        scrollableRef={scrollableRef}
        data={freeCount > 0 ? [...media.items, 'add'] : media.items}
        keyExtractor={(cell) => (cell === 'add' ? cell : cell.key)}
        renderItem={({ item }) => renderCell(item)}
        onDragEnd={({ fromIndex, toIndex }) => {
          const item = media.items[fromIndex];
          if (item && toIndex !== fromIndex) {
            media.moveTo(item, toIndex);
          }
        }}
      />
      <UploadFailures kind={kind} items={media.items} />
      {freeCount <= 0 && (
        <Text variant="caption" color="textSecondary">
          {t(`errors.too_many_${kind}s`)}
        </Text>
      )}
      {selectedItem && (
        <MediaActionsSheet
          kind={kind}
          media={media}
          item={selectedItem}
          onClose={() => setSelectedKey(null)}
        />
      )}
      <FileSourceSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t(`media.${kind}.add`)}
        maxCount={freeCount}
        recoveryDestination={{ queueName: kind, targetId: propertyId, status }}
        onPick={(files) => queue.addFiles(propertyId, files, status)}
      />
    </>
  );
}

/** A tile has no room for the reason why its upload failed. */
function UploadFailures({ kind, items }: { kind: MediaKind; items: MediaItem[] }): ReactNode {
  const { t } = useTranslation('myProperties');
  const { translateCode } = useErrorText();
  const queue = useUploadQueues()[kind];
  const uploads = items.flatMap(({ upload }) => upload ?? []);
  const errorCodes = new Set(uploads.flatMap(({ errorCode }) => errorCode ?? []));
  const retryableUploads = uploads.filter(({ errorCode }) => errorCode !== null && canRetryUpload(errorCode));
  return (
    <>
      {[...errorCodes].map((code) => (
        <InlineError key={code} text={translateCode(code)} />
      ))}
      {retryableUploads.length > 1 && (
        <Button
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('media.retryAll')}
          onPress={() => queue.startUploads(retryableUploads)}
        />
      )}
    </>
  );
}
