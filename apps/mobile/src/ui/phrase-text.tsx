import { NO_BREAK_SPACE } from '@realtor/domain/formats/numbers';
import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, type TextLayoutEvent, type TextProps } from 'react-native';

export const PHRASE_SEPARATOR = '·';

/** Returns the index, among all separators in `lines`, of each one that ends a line. */
function findTrailingSeparators(lines: readonly { text: string }[]): number[] {
  const indexes = [];
  let separatorCount = 0;
  for (const { text } of lines) {
    separatorCount += text.split(PHRASE_SEPARATOR).length - 1;
    if (text.trimEnd().endsWith(PHRASE_SEPARATOR)) {
      indexes.push(separatorCount - 1);
    }
  }
  return indexes;
}

/** Phrases joined by ` · `. A separator that ends a line turns transparent, which leaves the line breaks as they are. */
export function PhraseText({ children, ...props }: TextProps & { children: string }): ReactNode {
  const [hiddenIndexes, setHiddenIndexes] = useState<number[]>([]);
  const text = children.replaceAll(` ${PHRASE_SEPARATOR}`, NO_BREAK_SPACE + PHRASE_SEPARATOR);
  const [firstPhrase, ...laterPhrases] = text.split(PHRASE_SEPARATOR);

  function handleTextLayout({ nativeEvent: { lines } }: TextLayoutEvent): void {
    const indexes = findTrailingSeparators(lines);
    if (indexes.join() !== hiddenIndexes.join()) {
      setHiddenIndexes(indexes);
    }
  }

  return (
    <Text {...props} onTextLayout={handleTextLayout}>
      {firstPhrase}
      {laterPhrases.map((phrase, index) => [
        hiddenIndexes.includes(index) ? (
          <Text key={index} style={styles.hidden}>
            {PHRASE_SEPARATOR}
          </Text>
        ) : (
          PHRASE_SEPARATOR
        ),
        phrase,
      ])}
    </Text>
  );
}

const styles = StyleSheet.create({ hidden: { color: 'transparent' } });
