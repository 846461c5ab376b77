import { isSearchRequest, type RequestHeader } from '@realtor/domain/client-requests/client-request';
import { formatBudget } from '@realtor/domain/client-requests/request-formats';
import { formatRoomOptions } from '@realtor/domain/properties/property-formats';
import { PROPERTY_TYPE_LABELS } from '@realtor/domain/properties/property-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

interface RequestFactsProps {
  request: RequestHeader;
  districtNames: string[];
}

/** The fields of a request that are filled in. */
export function RequestFacts({ request, districtNames }: RequestFactsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const { user } = useUserScope();
  const { owner, budget, notes } = request;
  const propertyParts = [
    PROPERTY_TYPE_LABELS[language][request.propertyType],
    formatRoomOptions(request.rooms, language),
  ];

  const facts = [
    { label: t('fields.owner'), value: owner.id === user.id ? '' : owner.fullName },
    {
      label: t(`fields.budget.${request.type}`),
      value: budget === null ? '' : formatBudget(request, budget, language),
    },
    { label: t('fields.propertyType'), value: propertyParts.filter(Boolean).join(' · ') },
    {
      label: t(isSearchRequest(request) ? 'fields.districts' : 'fields.district'),
      value: districtNames.join(', '),
    },
    { label: t('fields.address'), value: request.address },
  ];

  return (
    <RowGroup>
      {facts
        .filter(({ value }) => value !== '')
        .map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      {notes !== '' && (
        <View style={styles.notes}>
          <Text color="textSecondary">{t('fields.notes')}</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
