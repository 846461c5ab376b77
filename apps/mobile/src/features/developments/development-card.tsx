import type { DevelopmentSummary } from '@realtor/domain/developments/development';
import { formatCompactRoubles } from '@realtor/domain/formats/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** The card at the top of a development's screen. */
export function DevelopmentCard({ development }: { development: DevelopmentSummary }): ReactNode {
  const { t } = useTranslation('developments');
  const language = useLanguage();
  const { photo, address, floors, completion, availableCount, minPrice } = development;
  const availability =
    minPrice === null
      ? t('available', { count: availableCount })
      : t('availableFrom', { count: availableCount, price: formatCompactRoubles(minPrice, language) });
  const building = [
    floors !== null && t('floors', { count: floors }),
    completion && t('completion', { completion }),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <Photo image={photo} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="headline">{availableCount === 0 ? t('noneAvailable') : availability}</Text>
        <Text variant="caption" color="textSecondary">
          {address}
        </Text>
        {building.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {joinPhraseWords(building.join(' · '))}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  photo: { width: 72, height: 72, borderRadius: RADII.field },

  texts: { flex: 1, gap: 2 },
});
