import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconText } from './icon-text.tsx';

/** Renders nothing for 0. */
export function CommentCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('comments');
  return (
    count > 0 && (
      <View role="img" aria-label={t('count', { count })}>
        <IconText icon={MessageCircle} text={String(count)} />
      </View>
    )
  );
}
