import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens.ts';

/** In points at the default text size. A 320 pt phone is below it, and so is a 390 pt phone with 130% text. */
const MIN_REGULAR_WIDTH = 340;

/** The factor by which the phone's setting enlarges `Text`, for a dimension that must grow with it. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** Whether a line holds little text, because the screen is narrow or the text is large. */
export function useIsCompactWidth(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < MIN_REGULAR_WIDTH;
}
