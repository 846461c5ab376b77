import type { RequestEvent } from '@realtor/domain/client-requests/client-request';
import { formatDate, formatDay } from '@realtor/domain/formats/dates';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { IconText } from '../../ui/icon-text.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

/** The length of `30 сентября 2026 г.`, so that a date wraps as a whole. */
const MAX_DATE_LENGTH = 19;

const ICONS: Record<RequestEvent['kind'], LucideIcon> = {
  created: CirclePlus,
  transferred: ArrowRightLeft,
  postponed: CirclePause,
  resumed: CirclePlay,
  refused: CircleX,
  done: CircleCheck,
};

export function HistoryRow({ event }: { event: RequestEvent }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const now = useNow();
  const { user } = useUserScope();
  const { kind, actor, from, to, postponedUntil, createdAt } = event;

  function describeEvent(): string {
    switch (kind) {
      case 'created':
        return actor && actor.id !== user.id
          ? t('history.createdBy', { name: actor.fullName })
          : t('history.created');
      case 'transferred': {
        const names = { from: from?.fullName, to: to?.fullName };
        return t(to?.id === user.id ? 'history.transferredToYou' : 'history.transferred', names);
      }
      case 'postponed':
        return t('step.postponed', { date: formatDate(postponedUntil ?? createdAt, now, language) });
      case 'resumed':
        return t(actor ? 'history.resumed' : 'history.returned');
      default:
        return t(`history.${kind}`);
    }
  }

  return (
    <IconText
      icon={ICONS[kind]}
      text={joinPhraseWords(`${describeEvent()} · ${formatDay(createdAt, now, language)}`, MAX_DATE_LENGTH)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
