import type { Unit } from '@realtor/domain/developments/development';
import type { UnitGrid as Grid, UnitGridRow } from '@realtor/domain/developments/unit-grid';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useFontScale } from '../../ui/font-scale.ts';
import { ListCell } from '../../ui/list-cell.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useRefreshControl } from '../../ui/use-refresh-control.tsx';
import { calculateColumnWidth } from './column-width.ts';
import { UnitCell } from './unit-cell.tsx';

const FLOOR_COLUMN_WIDTH = 32;
const CELL_GAP = 5;
const CELL_HEIGHT = 46;
/** Fewer than the list's default, because a row can hold 20 cells. */
const OFFSCREEN_ROW_COUNT = 3;
/** Includes the gap. Five columns fit a 390 pt screen. */
const MIN_COLUMN_WIDTH = 63;

interface UnitGridProps {
  grid: Grid;
  /** Other units keep their cell, blank. */
  isUnitShown: (unit: Unit) => boolean;
  onUnitPress: (unit: Unit) => void;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls both ways, with unit numbers fixed at the top and floor numbers at the side. Floors are virtualized. */
export function UnitGrid({ grid, isUnitShown, onUnitPress, onRefresh }: UnitGridProps): ReactNode {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(0);
  const fontScale = useFontScale();
  const fixedWidth = FLOOR_COLUMN_WIDTH + SPACING.sm;
  const columnWidth = calculateColumnWidth({
    columnCount: grid.columnCount,
    minWidth: MIN_COLUMN_WIDTH * fontScale,
    viewportWidth: viewportWidth - fixedWidth,
  });
  const refreshControl = useRefreshControl(onRefresh);

  const scrollX = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const fixedColumnStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  function renderRow({ floor, cells }: UnitGridRow): ReactElement {
    return (
      <View style={[styles.row, { height: CELL_HEIGHT * fontScale + CELL_GAP }]}>
        <Animated.View style={[styles.floor, fixedColumnStyle]}>
          <Text variant="caption" color="textSecondary">
            {floor}
          </Text>
        </Animated.View>
        {cells.map((unit, index) => (
          <View key={index} style={styles.column}>
            {unit &&
              (isUnitShown(unit) ? (
                <UnitCell unit={unit} onPress={onUnitPress} />
              ) : (
                <View style={styles.blankCell} />
              ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
      <Animated.ScrollView horizontal bounces={false} onScroll={trackScroll} scrollEventThrottle={16}>
        <View style={{ width: fixedWidth + grid.columnCount * columnWidth }}>
          <View style={styles.row}>
            <Animated.View style={[styles.floor, fixedColumnStyle]} />
            {Array.from({ length: grid.columnCount }, (_, index) => (
              <Text key={index} variant="caption" color="textSecondary" style={styles.columnNumber}>
                {index + 1}
              </Text>
            ))}
          </View>
          <FlashList
            CellRendererComponent={ListCell}
            data={grid.rows}
            drawDistance={OFFSCREEN_ROW_COUNT * CELL_HEIGHT}
            keyExtractor={({ floor }) => String(floor)}
            renderItem={({ item }) => renderRow(item)}
            refreshControl={refreshControl}
            contentContainerStyle={styles.rows}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  rows: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', paddingRight: SPACING.sm },
  floor: {
    zIndex: 1,
    width: FLOOR_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  column: { flex: 1, paddingRight: CELL_GAP, paddingBottom: CELL_GAP },
  columnNumber: {
    flex: 1,
    paddingRight: CELL_GAP,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    textAlign: 'center',
  },
  blankCell: { flex: 1, borderRadius: 10, borderWidth: 1, borderColor: colors.border },
}));
