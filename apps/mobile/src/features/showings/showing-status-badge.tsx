import { isListingAvailable } from '@realtor/domain/selections/selection';
import { getMinutesUntilStart, needsResult } from '@realtor/domain/showings/schedule';
import type { ShowingOutcome } from '@realtor/domain/showings/showing';
import { SHOWING_OUTCOME_LABELS } from '@realtor/domain/showings/showing-labels';
import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import type { ShowingSummary } from './showings-collection.ts';

const MAX_COUNTDOWN_MIN = 90;

export const OUTCOME_APPEARANCES: Record<ShowingOutcome, { icon: LucideIcon; tone: Tone }> = {
  liked: { icon: ThumbsUp, tone: 'success' },
  not_liked: { icon: ThumbsDown, tone: 'neutral' },
  offer_made: { icon: Handshake, tone: 'success' },
  no_show: { icon: UserRoundX, tone: 'danger' },
};

/** The outcome, the cancellation, a missing result, an unavailable listing or the countdown; otherwise nothing. */
export function ShowingStatusBadge({ showing, now }: { showing: ShowingSummary; now: Date }): ReactNode {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  if (showing.outcome) {
    return (
      <Badge
        label={SHOWING_OUTCOME_LABELS[language][showing.outcome]}
        {...OUTCOME_APPEARANCES[showing.outcome]}
      />
    );
  }
  if (showing.status === 'cancelled') {
    return <Badge label={t('cancelled')} />;
  }
  if (needsResult(showing, now)) {
    return <Badge label={t('needsResult')} tone="warning" />;
  }
  if (showing.property && !isListingAvailable(showing.property)) {
    return <Badge label={t('offMarket')} tone="danger" />;
  }
  const minutes = getMinutesUntilStart(showing, now);
  return minutes <= MAX_COUNTDOWN_MIN && <Badge label={t('startsIn', { minutes })} tone="accent" />;
}
