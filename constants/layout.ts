import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 14, card: 20, sheet: 24, pill: 999 } as const;

export const shadow = {
  card: '0 2px 8px rgba(29, 23, 20, 0.05)',
  floating: '0 6px 16px rgba(16, 12, 10, 0.22)',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The least height of a button or a field. */
export const CONTROL_HEIGHT = 48;

export const { column, wideColumn } = StyleSheet.create({
  /** Keeps content to a readable, centred column on wide windows. */
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  /** Replaces `column` for content that is laid out in several columns. */
  wideColumn: { width: '100%', maxWidth: 1280, alignSelf: 'center' },
});

/** Minimum widths, in points, at which the layout changes. */
export const breakpoints = {
  /** Window width from which a compact side bar replaces the tab bar. */
  sideBar: 768,
  /** Window width from which the side bar has its labels beside its icons. */
  expandedSideBar: 1200,
  /** Pane width from which a list is shown beside its detail. */
  splitView: 680,
  /** Pane width from which a `Screen` shows its `aside`. */
  aside: 660,
} as const;
