import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../ui/theme.ts';
import { RADII } from '../../ui/tokens.ts';

/**
 * A square cell of a `Sortable.Grid`. The grid discards a touch that starts before it has switched to absolute
 * layout, however long that touch is held, so a draggable cell shows a placeholder until then.
 */
export function GridCell({
  isDraggable,
  children,
}: {
  isDraggable: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isGridReady = useIsGridReady();
  return (
    <Sortable.Handle mode={isDraggable ? 'draggable' : 'fixed-order'}>
      {isDraggable && !isGridReady ? <View style={styles.placeholder} /> : children}
    </Sortable.Handle>
  );
}

function useIsGridReady(): boolean {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isReady, setIsReady] = useState(() => usesAbsoluteLayout.get());
  useAnimatedReaction(
    () => usesAbsoluteLayout.get(),
    (isAbsolute) => scheduleOnRN(setIsReady, isAbsolute),
  );
  return isReady;
}

const useStyles = createStyles((colors) => ({
  placeholder: { aspectRatio: 1, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
}));
