import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card.tsx';
import { IconTile } from './icon-tile.tsx';
import { Text } from './text.tsx';
import { ROW_LEADING_SIZE, SPACING, type Tone } from './tokens.ts';
import { useLanguage } from './use-language.ts';
import { useNow } from './use-now.ts';

interface OutcomeCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** An ISO 8601 timestamp. */
  time: string | null;
  note: string;
  children?: ReactNode;
}

/** A colleague's answer: who gave it, when, and their note. */
export function OutcomeCard({ icon, tone, title, time, note, children }: OutcomeCardProps): ReactNode {
  const language = useLanguage();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={ROW_LEADING_SIZE} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {time !== null && (
            <Text variant="caption" color="textSecondary">
              {formatDayAndTime(time, now, language)}
            </Text>
          )}
        </View>
      </View>
      {note !== '' && <Text selectable>{note}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
