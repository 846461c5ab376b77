import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from './theme.ts';
import { RADII, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. With `onPress` it is one button, so it must hold no other control. */
export function Card({ children, onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({
  children,
  isFirst,
  isLast,
}: {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  padded: { gap: SPACING.xs, padding: SPACING.lg },
  separator: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
