/** The width, in points, below which the Dashboard's columns wrap. */
export const MIN_COLUMN_WIDTH = 320;
