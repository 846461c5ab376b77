import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FileSourceSheet } from '../../files/file-source-sheet.tsx';
import { UploadRow } from '../../files/upload-row.tsx';
import type { FileUploadState } from '../../files/use-file-upload.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

interface AttachmentProps {
  upload: FileUploadState;
  /** The label of the button that picks the file. */
  label: string;
  acceptsDocuments?: boolean;
  /** Names the accepted types, when they are fewer than the picker offers. */
  typesHint?: string;
}

/** The one file of a form: a button to pick it, then its progress, then its name. */
export function Attachment({ upload, label, acceptsDocuments, typesHint }: AttachmentProps): ReactNode {
  const { t } = useTranslation('internalRequests');
  const [isPicking, setIsPicking] = useState(false);
  const { file, sentFile, progress, errorCode, startUpload, clearUpload } = upload;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  if (file === null) {
    return (
      <>
        <Button isCompact variant="secondary" icon={Paperclip} label={label} onPress={openPicker} />
        <FileSourceSheet
          isOpen={isPicking}
          onClose={() => setIsPicking(false)}
          title={label}
          subtitle={typesHint}
          acceptsDocuments={acceptsDocuments}
          onPick={([pickedFile]) => pickedFile && startUpload(pickedFile)}
        />
      </>
    );
  }
  return (
    <RowGroup>
      {sentFile ? (
        <ListRow
          leading={<IconTile icon={Check} tone="success" size={ROW_LEADING_SIZE} />}
          title={sentFile.name}
          subtitle={t('attachment.uploaded')}
          action={
            <IconButton icon={X} variant="subtle" label={t('attachment.remove')} onPress={clearUpload} />
          }
        />
      ) : (
        <UploadRow
          name={file.name}
          progress={progress}
          errorCode={errorCode}
          onRetry={() => startUpload(file)}
          onRemove={clearUpload}
        />
      )}
    </RowGroup>
  );
}
