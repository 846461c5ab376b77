import type { RequestHeader, RequestStatus } from '@realtor/domain/client-requests/client-request';
import { REQUEST_STATUS_LABELS, REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { formatPhone } from '@realtor/domain/formats/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING, type Tone } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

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

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', gap: 6 },
});
