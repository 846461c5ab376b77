import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { joinPhraseWords } from './join-phrase-words.ts';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface RowFrameProps {
  children: ReactNode;
  onPress?: () => void;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Lays out a row whose `action` stays outside its pressable area, since pressables must not nest. */
export function RowFrame({ children, onPress, action, contentStyle }: RowFrameProps): ReactNode {
  const style = [styles.content, contentStyle];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={style}>
          {children}
        </Touchable>
      ) : (
        <View style={style}>{children}</View>
      )}
      {action}
    </View>
  );
}

/** A row's title above its optional subtitle. It takes the spare width. */
export function RowTitles({
  title,
  subtitle,
  variant,
}: {
  title: string;
  subtitle?: string;
  variant: 'row' | 'input';
}): ReactNode {
  return (
    <View style={styles.titles}>
      <Text variant={variant}>{joinPhraseWords(title)}</Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {joinPhraseWords(subtitle)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
