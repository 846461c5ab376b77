import type { DevelopmentSummary } from '@realtor/domain/developments/development';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/list-row.tsx';
import { Photo } from '../../ui/photo.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

/** The link from a listing to its development. */
export function DevelopmentRow({
  development,
  onPress,
}: {
  development: DevelopmentSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('developments');
  const { name, photo, completion, availableCount } = development;
  const availability = availableCount === 0 ? t('noneAvailable') : t('available', { count: availableCount });
  return (
    <ListRow
      leading={<Photo image={photo} style={styles.photo} />}
      title={name}
      subtitle={completion ? `${completion} · ${availability}` : availability}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: ROW_LEADING_SIZE, height: ROW_LEADING_SIZE, borderRadius: 10 },
});
