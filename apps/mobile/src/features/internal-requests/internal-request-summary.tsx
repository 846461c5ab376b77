import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { CommentRow } from '../../ui/comment-row.tsx';
import { OutcomeCard } from '../../ui/outcome-card.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { InternalFileTile } from './internal-file-tile.tsx';
import { useProgress } from './use-progress.ts';

/** The status or result of a request, and then what was asked. */
export function InternalRequestSummary({ request }: { request: InternalRequest }): ReactNode {
  const { t } = useTranslation('internalRequests');
  const { user } = useUserScope();
  const { icon, tone, text } = useProgress(request);
  const { id, kind, author, sourceFile, resultFile } = request;
  return (
    <>
      {request.status === 'done' ? (
        <OutcomeCard icon={icon} tone={tone} title={text} time={request.finishedAt} note={request.resultNote}>
          {resultFile && (
            <InternalFileTile
              internalRequestId={id}
              file={resultFile}
              label={kind === 'plan_redraw' ? t('detail.result') : resultFile.name}
            />
          )}
          {request.isPlanAdded && <Banner icon={Check} tone="success" text={t('detail.planAdded')} />}
        </OutcomeCard>
      ) : (
        <Banner icon={icon} tone={tone} text={text} />
      )}
      <Card style={styles.card}>
        <CommentRow comment={request} isOwn={author.id === user.id} />
        {sourceFile && (
          <InternalFileTile internalRequestId={id} file={sourceFile} label={t('detail.source')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
