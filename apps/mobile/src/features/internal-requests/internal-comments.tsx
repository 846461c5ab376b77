import { addInternalCommentEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { CommentComposer } from '../../ui/comment-composer.tsx';
import { CommentRow } from '../../ui/comment-row.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useInternalWrite } from './use-internal-write.ts';

export function InternalComments({ comments }: Pick<InternalRequest, 'comments'>): ReactNode {
  const { t } = useTranslation('internalRequests');
  const { user } = useUserScope();
  return (
    <>
      <SectionTitle title={t('detail.comments')} />
      {comments.length === 0 && <Text color="textSecondary">{t('detail.noComments')}</Text>}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} isOwn={comment.author.id === user.id} />
      ))}
    </>
  );
}

interface InternalCommentComposerProps {
  internalRequestId: string;
  onSent: () => void;
}

export function InternalCommentComposer({
  internalRequestId,
  onSent,
}: InternalCommentComposerProps): ReactNode {
  const addComment = useInternalWrite(addInternalCommentEndpoint);
  return (
    <CommentComposer
      threadId={internalRequestId}
      onSubmit={(text, id) => addComment.mutateAsync({ internalRequestId, id, text }, { onSuccess: onSent })}
    />
  );
}
