import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { showErrorToast, showSuccessToast } from '../../ui/toast.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useErrorText } from '../../ui/use-error-text.ts';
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
  const { t } = useTranslation('sync');
  const { translateError } = useErrorText();
  const styles = useStyles();
  const time = formatDayAndTime(createdAt, useNow(), useLanguage());

  const runAction = (run: ChangeAction['run']): void => {
    run().catch((error: unknown) => showErrorToast(translateError(error)));
  };
  const copyText = async (): Promise<void> => {
    await setStringAsync(text);
    showSuccessToast(t('copied'));
  };

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.heading}>
          <Text variant="headline" numberOfLines={2} style={styles.title}>
            {title || label}
          </Text>
          {mark}
        </View>
        <Text variant="caption" color="textSecondary">
          {title ? `${label} · ${time}` : time}
        </Text>
      </View>
      {explanation}
      {text !== '' && (
        <View style={styles.content}>
          <Text selectable style={styles.text}>
            {text}
          </Text>
          <Button
            label={t('copyText')}
            icon={Copy}
            variant="plain"
            isCompact
            style={styles.copy}
            onPress={() => runAction(copyText)}
          />
        </View>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ run, ...button }) => (
            <Button
              key={button.label}
              {...button}
              isCompact
              style={styles.action}
              onPress={() => runAction(run)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  content: { borderRadius: RADII.field, backgroundColor: colors.background },
  text: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  copy: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexBasis: 120 },
}));
