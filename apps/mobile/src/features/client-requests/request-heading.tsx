import type { RequestHeader, RequestStatus } from '@realtor/domain/client-requests/client-request';
import { formatRefuseReason } from '@realtor/domain/client-requests/request-formats';
import { REQUEST_STATUS_LABELS, REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { formatDate } from '@realtor/domain/formats/dates';
import { formatPhone } from '@realtor/domain/formats/phone';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING, type Tone } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  active: 'success',
  postponed: 'warning',
  refused: 'danger',
  done: 'success',
};

/** `mark` follows the badges, for a request with unsent changes. */
export function RequestHeading({ request, mark }: { request: RequestHeader; mark: ReactNode }): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" selectable style={styles.name}>
          {request.clientName}
        </Text>
        <View style={styles.badges}>
          <Badge label={REQUEST_TYPE_LABELS[language][request.type]} />
          <Badge
            label={REQUEST_STATUS_LABELS[language][request.status]}
            tone={STATUS_TONES[request.status]}
          />
          {mark}
        </View>
      </View>
      <View>
        <Text color="textSecondary" selectable>
          {formatPhone(request.clientPhone)}
        </Text>
        {request.clientEmail !== null && (
          <Text color="textSecondary" selectable>
            {request.clientEmail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Says until when a request is postponed, or why it is read-only. */
export function RequestStatusBanner({ request }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const now = useNow();
  if (request.postponedUntil !== null) {
    const date = formatDate(request.postponedUntil, now, language);
    return <Banner icon={CirclePause} text={t('step.postponed', { date })} />;
  }
  if (request.status === 'refused') {
    const reason = formatRefuseReason(request, language);
    return <Banner icon={Lock} tone="neutral" text={t('detail.refused', { reason })} />;
  }
  return request.status === 'done' && <Banner icon={Lock} tone="neutral" text={t('detail.done')} />;
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', gap: 6 },
});
