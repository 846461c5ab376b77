import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { useNewArticleCount } from './queries.ts';

/** Renders nothing while the count is 0 or unknown. */
export function NewArticlesBadge(): ReactNode {
  const { t } = useTranslation('news');
  const { data: count = 0 } = useNewArticleCount();
  return count > 0 ? <Badge tone="accent" label={t('newCount', { count })} /> : null;
}
