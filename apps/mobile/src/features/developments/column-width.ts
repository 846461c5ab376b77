/** The visible part of the column that the viewport's edge cuts, as a fraction of its width. */
const MIN_CUT_FRACTION = 0.15;
const MAX_CUT_FRACTION = 0.6;

interface ColumnConstraints {
  columnCount: number;
  minWidth: number;
  viewportWidth: number;
}

/** Columns that fit share `viewportWidth`. Otherwise its edge cuts a column, which shows that the grid scrolls. */
export function calculateColumnWidth({ columnCount, minWidth, viewportWidth }: ColumnConstraints): number {
  const fittingCount = viewportWidth / minWidth;
  if (columnCount <= fittingCount) {
    return viewportWidth / columnCount;
  }
  const wholeCount = Math.max(Math.floor(fittingCount - MIN_CUT_FRACTION), 0);
  return Math.max(viewportWidth / (wholeCount + MAX_CUT_FRACTION), minWidth);
}
