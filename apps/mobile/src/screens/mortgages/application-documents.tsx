import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteRequest } from '../../features/client-requests/queries.ts';
import { DocumentRow } from '../../features/documents/document-row.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ListStatus } from '../../ui/list-status.tsx';
import { Section } from '../../ui/section.tsx';
import { useNow } from '../../ui/use-now.ts';

/** The documents of the client request, on which a broker bases the decision. */
export function ApplicationDocuments({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation('mortgages');
  const now = useNow();
  const query = useRemoteRequest(requestId);
  const documents = query.data?.documents ?? [];
  return (
    <Section title={t('detail.documents')}>
      {documents.length === 0 ? (
        <ListStatus query={query} emptyMessage={t('detail.noDocuments')} />
      ) : (
        <RowGroup>
          {documents.map((requestDocument) => (
            <DocumentRow
              key={requestDocument.id}
              isReadOnly
              requestId={requestId}
              requestDocument={requestDocument}
              now={now}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
