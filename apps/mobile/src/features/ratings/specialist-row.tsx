import type { RankedSpecialist } from '@realtor/domain/ratings/rating';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { ROW_LEADING_SIZE, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { LightDot } from './lights.tsx';

interface SpecialistRowProps {
  specialist: RankedSpecialist;
  isOwn: boolean;
  onPress: () => void;
}

export function SpecialistRow({ specialist, isOwn, onPress }: SpecialistRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['ratings', 'common']);
  const { rank, fullName, avatarUrl, score, light } = specialist;
  const name = isOwn ? t('common:you') : fullName;
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, isOwn && styles.ownRow]}>
      <Text variant="caption" color="textSecondary" style={styles.rank}>
        {rank}
      </Text>
      <Avatar fullName={fullName} avatarUrl={avatarUrl} size={ROW_LEADING_SIZE} />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="headline">{score}</Text>
      <View role="img" aria-label={t('lightLabel', { light: t(`lights.${light}`) })}>
        <LightDot light={light} size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  ownRow: { backgroundColor: colors.accentSoft },
  rank: { minWidth: 18 },
  name: { flex: 1 },
}));
