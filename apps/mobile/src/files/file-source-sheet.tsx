import { UPLOAD_CONTENT_TYPES } from '@realtor/domain/uploads/upload';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/adapters.ts';
import { CameraPermissionError, type LocalFile } from '../adapters/file-picker.ts';
import { useUserScope } from '../api/user-scope.ts';
import { useIsOffline } from '../offline/hooks.ts';
import { ActionSheet } from '../ui/action-sheet.tsx';
import { Banner } from '../ui/banner.tsx';
import { showErrorToast, showWarningToast } from '../ui/toast.tsx';
import { useConfirm } from '../ui/use-confirm.ts';
import type { FileSource, PickedFile } from './picked-file.ts';
import { type PickDestination, savePickDestination } from './upload-queues.ts';

const SOURCE_ICONS = { files: FolderOpen, camera: Camera, library: Images };

interface FileSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Also offers the file picker, for a PDF, JPEG or PNG. */
  acceptsDocuments?: boolean;
  /** Replaces the list of accepted types. */
  subtitle?: string;
  maxCount?: number;
  /** Where the images go if Android destroys the app while the picker is open. */
  recoveryDestination?: PickDestination;
  /** Gets one file or more; it is not called when the user cancels. */
  onPick: (files: PickedFile[]) => void | Promise<void>;
}

/** Asks where a file comes from, and runs that picker. */
export function FileSourceSheet({
  acceptsDocuments = false,
  subtitle,
  maxCount = 1,
  recoveryDestination,
  onPick,
  ...sheetProps
}: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation('uploads');
  const { filePicker, linking } = useAdapters();
  const { database } = useUserScope();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const sources: FileSource[] = acceptsDocuments ? ['files', 'camera', 'library'] : ['camera', 'library'];
  const pickers: Record<FileSource, () => Promise<LocalFile[]>> = {
    files: () => filePicker.pickFile(UPLOAD_CONTENT_TYPES),
    camera: () => filePicker.takePhoto(),
    library: () => filePicker.pickImages(maxCount),
  };

  async function pickFiles(source: FileSource): Promise<void> {
    await savePickDestination(database, recoveryDestination ?? null);
    const files = await pickers[source]();
    // Older Android pickers ignore the selection limit.
    if (files.length > maxCount) {
      showWarningToast(t('tooManyPicked', { addedCount: maxCount, pickedCount: files.length }));
    }
    if (files.length > 0) {
      await onPick(files.slice(0, maxCount).map((file) => ({ ...file, source })));
    }
  }

  async function explainFailure(error: unknown): Promise<void> {
    if (!(error instanceof CameraPermissionError)) {
      showErrorToast(t('pickFailed'));
      return;
    }
    const question = {
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('cameraDenied.openSettings'),
      isDestructive: false,
    };
    if (await confirm(question)) {
      await linking.openSettings();
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      subtitle={subtitle ?? (acceptsDocuments ? t('documentLimits') : undefined)}
      actions={sources.map((source) => ({
        icon: SOURCE_ICONS[source],
        label: t(`sources.${source}`),
        onPress: () => pickFiles(source).catch(explainFailure),
      }))}
    >
      {isOffline && <Banner icon={CloudOff} text={t('needsConnection')} />}
    </ActionSheet>
  );
}
