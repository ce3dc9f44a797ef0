/** The width, in points, below which the Dashboard's columns wrap. */
export const MIN_COLUMN_WIDTH = 320;

export const MAX_PAYABLE_ROWS = 5;
export const MAX_ADVANCE_ROWS = 3;
