import type { Article } from '@realtor/domain/news/article';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { BottomBar } from '../../ui/bottom-bar.tsx';
import { CommentComposer } from '../../ui/comment-composer.tsx';
import { CommentRow } from '../../ui/comment-row.tsx';
import { ListStatus } from '../../ui/list-status.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ArticleBody } from './article-body.tsx';
import { useLiveComments, useMarkArticleRead } from './queries.ts';

interface ArticleWithCommentsProps {
  article: Article;
  refetchArticle: () => Promise<unknown>;
}

export function ArticleWithComments({ article, refetchArticle }: ArticleWithCommentsProps): ReactNode {
  const { t } = useTranslation(['news', 'comments']);
  const { user } = useUserScope();
  const { comments, addComment } = useLiveComments(article.id);
  const commentCount = comments.data?.totalCount ?? 0;
  useMarkArticleRead(article.id);

  async function submitComment(text: string, commentId: string): Promise<void> {
    await addComment(text, commentId);
    // Under a long article, the new comment may be out of view.
    Keyboard.dismiss();
    showSuccessToast(t('commentAdded'));
  }

  return (
    <>
      <PagedList
        query={comments}
        onRefresh={() => Promise.all([refetchArticle(), comments.refetch()])}
        ListHeaderComponent={
          <>
            <ArticleBody article={article} />
            <Text role="heading" variant="headline" style={styles.heading}>
              {commentCount > 0 ? t('comments:count', { count: commentCount }) : t('comments')}
            </Text>
          </>
        }
        ListEmptyComponent={<ListStatus query={comments} emptyMessage={t('noComments')} />}
        renderItem={({ item }) => <CommentRow comment={item} isOwn={item.author.id === user.id} />}
      />
      <BottomBar>
        <CommentComposer threadId={article.id} onSubmit={submitComment} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xl, marginBottom: SPACING.md },
});
