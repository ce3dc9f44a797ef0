import type { TextStyle } from 'react-native';

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 18, lineHeight: 23, fontWeight: '600', letterSpacing: -0.1 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** The largest system font scale for headers and buttons, which may be outside the scroll view. */
export const MAX_CONTROL_FONT_SCALE = 2;

/** Mobile Safari zooms into a field whose text is any smaller. */
export const FIELD_FONT_SIZE = 16;

/** The system's own typeface, for the few controls that are plain DOM elements. */
export const WEB_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
