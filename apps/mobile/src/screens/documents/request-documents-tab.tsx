import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { MAX_DOCUMENT_COUNT } from '@realtor/domain/documents/document';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentRow } from '../../features/documents/document-row.tsx';
import { FileSourceSheet } from '../../files/file-source-sheet.tsx';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { UploadRow } from '../../files/upload-row.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useNow } from '../../ui/use-now.ts';

interface RequestDocumentsTabProps {
  request: Pick<ClientRequest, 'id' | 'documents'>;
  isReadOnly: boolean;
}

export const RequestDocumentsTab = observer(function RequestDocumentsTab({
  request: { id: requestId, documents },
  isReadOnly,
}: RequestDocumentsTabProps): ReactNode {
  const { t } = useTranslation('documents');
  const now = useNow();
  const queue = useUploadQueues().document;
  const [isPicking, setIsPicking] = useState(false);
  const uploads = queue.getUploads(requestId, documents);
  const itemCount = documents.length + uploads.length;
  const canAdd = !isReadOnly && itemCount < MAX_DOCUMENT_COUNT;
  const emptyKey = isReadOnly ? 'readOnlyEmpty' : 'empty';
  const addAction = { label: t('add'), onPress: () => setIsPicking(true) };

  return (
    <View style={styles.tab}>
      {itemCount === 0 && (
        <EmptyState
          icon={FileText}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
          action={canAdd ? addAction : undefined}
        />
      )}
      {itemCount > 0 && canAdd && <Button {...addAction} isCompact variant="secondary" icon={Paperclip} />}
      {!isReadOnly && !canAdd && <Text color="textSecondary">{t('errors.too_many_documents')}</Text>}
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            name={upload.file.name}
            progress={upload.status === 'uploading' ? queue.progress : 0}
            errorCode={upload.errorCode}
            onRetry={() => queue.startUploads([upload])}
            onRemove={() => queue.removeUploads([upload])}
          />
        ))}
        {documents.map((requestDocument) => (
          <DocumentRow
            key={requestDocument.id}
            requestId={requestId}
            requestDocument={requestDocument}
            now={now}
            isReadOnly={isReadOnly}
          />
        ))}
      </RowGroup>
      <FileSourceSheet
        acceptsDocuments
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('add')}
        maxCount={MAX_DOCUMENT_COUNT - itemCount}
        recoveryDestination={{ queueName: 'document', targetId: requestId, status: 'waiting' }}
        onPick={(files) => queue.addFiles(requestId, files)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ tab: { flexGrow: 1, gap: SPACING.md } });
