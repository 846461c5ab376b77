import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { type Article, splitParagraphs } from '@realtor/domain/news/article';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

export function ArticleBody({ article }: { article: Article }): ReactNode {
  const language = useLanguage();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {formatDayAndTime(article.publishedAt, now, language)}
      </Text>
      <Text role="heading" variant="title" style={styles.title}>
        {article.title}
      </Text>
      {splitParagraphs(article.body).map((paragraph, index) => (
        <Text key={index} variant="input" selectable style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="85%" height={24} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  title: { marginTop: -SPACING.sm },
  paragraph: { lineHeight: 24 },
});
