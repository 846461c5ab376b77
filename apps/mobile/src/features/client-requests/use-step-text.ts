import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import type { NextStep } from '@realtor/domain/client-requests/next-step';
import { formatRefuseReason } from '@realtor/domain/client-requests/request-formats';
import {
  formatDate,
  formatDay,
  formatDayAndTime,
  formatTime,
  getDayOffset,
} from '@realtor/domain/formats/dates';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** The last line of a request's card. */
export interface StatusLine {
  icon: LucideIcon;
  tone: Tone;
  text: string;
}

/** Returns a function that gives `Showing today at 14:30`. */
export function useShowingText(now: Date): (startsAt: string) => string {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  return (startsAt) => {
    const day = formatDay(startsAt, now, language).replace(/^\D/, (letter) => letter.toLowerCase());
    return t('step.showing', { day, time: formatTime(startsAt) });
  };
}

/** Returns a function that words a request's next step as of `now`. */
export function useStepText(now: Date): (step: NextStep, request: RequestHeader) => StatusLine {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const describeShowing = useShowingText(now);

  function describeSelection(step: Extract<NextStep, { kind: 'selection' }>): StatusLine {
    const { itemCount, likeCount, reactionCount } = step;
    if (likeCount > 0) {
      return { icon: Heart, tone: 'success', text: t('step.liked', { likeCount, itemCount }) };
    }
    const text = reactionCount > 0 ? t('step.declined', { reactionCount, itemCount }) : t('step.awaiting');
    return { icon: Send, tone: 'neutral', text };
  }

  function describeClosure(request: RequestHeader): StatusLine {
    return request.status === 'done'
      ? { icon: CircleCheck, tone: 'success', text: t('step.done') }
      : {
          icon: CircleX,
          tone: 'neutral',
          text: t('step.refused', { reason: formatRefuseReason(request, language) }),
        };
  }

  return (step, request) => {
    switch (step.kind) {
      case 'closed':
        return describeClosure(request);
      case 'postponed': {
        const text = t('step.postponed', { date: formatDate(step.until, now, language) });
        return { icon: CirclePause, tone: 'neutral', text };
      }
      case 'resultNeeded':
        return { icon: ClipboardPen, tone: 'warning', text: t('step.resultNeeded') };
      case 'showing':
        return { icon: Calendar, tone: 'accent', text: describeShowing(step.startsAt) };
      case 'followUp': {
        const when = step.isOverdue ? t('step.overdue') : formatDayAndTime(step.dueAt, now, language);
        const text = `${when} · ${step.text || t('step.followUp')}`;
        return { icon: AlarmClock, tone: step.isOverdue ? 'warning' : 'accent', text };
      }
      case 'selection':
        return describeSelection(step);
      default: {
        const count = -getDayOffset(step.lastActivityAt, now);
        const text = count > 0 ? t('step.idle', { count }) : t('step.activeToday');
        return { icon: MessageCircle, tone: 'neutral', text };
      }
    }
  };
}
