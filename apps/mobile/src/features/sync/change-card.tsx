import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { CopyableText } from '../../ui/copyable-text.tsx';
import { Text } from '../../ui/text.tsx';
import { TitleRow } from '../../ui/title-row.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

export interface ChangeAction {
  label: string;
  variant: 'secondary' | 'muted' | 'danger';
  run: () => Promise<unknown>;
}

interface ChangeCardProps {
  title: string;
  label: string;
  createdAt: string;
  mark: ReactNode;
  /** The user's content, which Copy text copies. */
  text: string;
  explanation?: ReactNode;
  actions: ChangeAction[];
}

/** The layout that a queued change and a conflict share on the Sync screen. */
export function ChangeCard({
  title,
  label,
  createdAt,
  mark,
  text,
  explanation,
  actions,
}: ChangeCardProps): ReactNode {
  const showError = useErrorToast();
  const time = formatDayAndTime(createdAt, useNow(), useLanguage());

  return (
    <Card style={styles.card}>
      <View>
        <TitleRow title={title || label}>{mark}</TitleRow>
        <Text variant="caption" color="textSecondary">
          {title ? `${label} · ${time}` : time}
        </Text>
      </View>
      {explanation}
      {text !== '' && <CopyableText text={text} />}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ run, ...button }) => (
            <Button
              key={button.label}
              {...button}
              isCompact
              style={styles.action}
              onPress={() => run().catch(showError)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexBasis: 120 },
});
