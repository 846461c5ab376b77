import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { formatRequestCriteria, formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { formatInitials } from '@realtor/domain/formats/initials';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { IconText } from '../../ui/icon-text.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Text } from '../../ui/text.tsx';
import { TitleRow } from '../../ui/title-row.tsx';
import { SPACING, TONES } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import type { StatusLine } from './use-step-text.ts';

interface RequestCardProps {
  request: RequestHeader;
  districtNames: string[];
  statusLine: StatusLine;
}

export function RequestCard({ request, districtNames, statusLine }: RequestCardProps): ReactNode {
  const language = useLanguage();
  const { id, number, creator, owner } = request;

  // Numbers count per creator, so a transferred request could share its number with one of the owner's.
  const creatorSuffix = creator.id === owner.id ? '' : ` · ${formatInitials(creator.fullName)}`;

  return (
    <Card onPress={() => router.push(`/requests/${id}`)} style={styles.card}>
      <TitleRow title={request.clientName}>
        {number !== null && (
          <Text variant="caption" color="textSecondary">
            {formatRequestNumber(number) + creatorSuffix}
          </Text>
        )}
        <Badge label={REQUEST_TYPE_LABELS[language][request.type]} />
      </TitleRow>
      <Text color="textSecondary" numberOfLines={2}>
        {joinPhraseWords(formatRequestCriteria(request, districtNames, language))}
      </Text>
      <IconText
        icon={statusLine.icon}
        text={statusLine.text}
        color={TONES[statusLine.tone].foreground}
        numberOfLines={2}
        style={styles.statusLine}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 14 },
  statusLine: { marginTop: SPACING.sm },
});
