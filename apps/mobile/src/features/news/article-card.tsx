import { formatDay } from '@realtor/domain/formats/dates';
import type { ArticleSummary } from '@realtor/domain/news/article';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { CommentCount } from '../../ui/comment-count.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

export function ArticleCard({
  article,
  onPress,
}: {
  article: ArticleSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('news');
  const language = useLanguage();
  const now = useNow();
  return (
    <Card onPress={onPress}>
      <Text variant="headline">{article.title}</Text>
      <Text color="textSecondary" numberOfLines={2}>
        {article.excerpt}
      </Text>
      <View style={styles.footer}>
        {article.isNew && <Badge tone="accent" label={t('isNew')} />}
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {formatDay(article.publishedAt, now, language)}
        </Text>
        <CommentCount count={article.commentCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  date: { flex: 1 },
});
