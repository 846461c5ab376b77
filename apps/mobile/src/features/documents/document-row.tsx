import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import type { RequestDocument } from '@realtor/domain/documents/document';
import { deleteDocumentEndpoint, getDocumentUrlEndpoint } from '@realtor/domain/documents/endpoints';
import { formatDay } from '@realtor/domain/formats/dates';
import { formatFileSize } from '@realtor/domain/formats/file-size';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useOpenFile } from '../../files/use-open-file.ts';
import { useOffline } from '../../offline/hooks.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useColors } from '../../ui/theme.ts';
import { showSuccessToast } from '../../ui/toast.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';

interface DocumentRowProps {
  requestId: string;
  requestDocument: RequestDocument;
  now: Date;
  isReadOnly: boolean;
}

export function DocumentRow({ requestId, requestDocument, now, isReadOnly }: DocumentRowProps): ReactNode {
  const { id, name, mime, size, uploader, createdAt } = requestDocument;
  const { t } = useTranslation(['documents', 'common']);
  const { api, user } = useUserScope();
  const language = useLanguage();
  const colors = useColors();
  const { openFile, isOpening } = useOpenFile({
    id,
    name,
    contentType: mime,
    getUrl: async () => (await api.call(getDocumentUrlEndpoint, { requestId, documentId: id })).downloadUrl,
  });
  const { requestDeletion, isDeleting } = useDocumentDeletion(requestId, requestDocument);
  const details = [formatFileSize(size, language), formatDay(createdAt, now, language)];

  return (
    <ListRow
      leading={<IconTile icon={mime === 'application/pdf' ? FileText : ImageIcon} size={ROW_LEADING_SIZE} />}
      title={name}
      subtitle={(uploader.id === user.id ? details : [...details, uploader.fullName]).join(' · ')}
      detail={
        (isOpening || isDeleting) && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        )
      }
      action={
        isReadOnly ? undefined : (
          <IconButton
            icon={Trash}
            variant="subtle"
            label={t('deleteNamed', { name })}
            isDisabled={isDeleting}
            onPress={requestDeletion}
          />
        )
      }
      onPress={openFile}
    />
  );
}

function useDocumentDeletion(
  requestId: string,
  { id, name }: RequestDocument,
): { requestDeletion: () => Promise<void>; isDeleting: boolean } {
  const { t } = useTranslation(['documents', 'common']);
  const showError = useErrorToast();
  const { mediaStore } = useAdapters();
  const { api } = useUserScope();
  const offline = useOffline();
  const confirm = useConfirm();
  const deletion = useMutation({
    mutationFn: async () => {
      await offline.writeOnline(clientRequestsContract, requestId, () =>
        api.call(deleteDocumentEndpoint, { requestId, documentId: id }),
      );
      await mediaStore.deleteFile(id);
    },
    onSuccess: () => showSuccessToast(t('deleted')),
    onError: showError,
  });

  async function requestDeletion(): Promise<void> {
    const question = {
      title: t('deleteQuestion.title'),
      message: t('deleteQuestion.message', { name }),
      confirmLabel: t('common:delete'),
    };
    if (await confirm(question)) {
      deletion.mutate();
    }
  }
  return { requestDeletion, isDeleting: deletion.isPending };
}
