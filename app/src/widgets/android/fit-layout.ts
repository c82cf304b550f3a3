import { ROW_COUNTS, type WidgetSize } from '../layout/primitives';

const MIN_MEDIUM_WIDTH_DP = 250;
const MIN_LARGE_HEIGHT_DP = 320;

/** The minimum height of one row, and the maximum height of everything else, with Android's font padding. */
const HEIGHTS_DP: Record<WidgetSize, { row: number; other: number }> = {
  small: { row: 33, other: 70 },
  medium: { row: 19, other: 54 },
  large: { row: 19, other: 242 },
};

function chooseSize(width: number, height: number): WidgetSize {
  if (width < MIN_MEDIUM_WIDTH_DP) return 'small';
  return height < MIN_LARGE_HEIGHT_DP ? 'medium' : 'large';
}

/** Chooses a layout from the widget's dimensions in dp, which depend on the launcher and on the user's resizing. */
export function fitLayout(width: number, height: number): { size: WidgetSize; rowCount: number } {
  const size = chooseSize(width, height);
  const fittingRowCount = Math.floor((height - HEIGHTS_DP[size].other) / HEIGHTS_DP[size].row);
  return { size, rowCount: Math.max(1, Math.min(fittingRowCount, ROW_COUNTS[size])) };
}
