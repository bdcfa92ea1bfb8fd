import { StyleSheet } from 'react-native';

export const TOUCH_TARGET = 48;

export const RADII = { control: 12, card: 14, bubble: 16 } as const;

/** Limits on the system's text size. Bars and controls stay on screen, and must leave room. */
export const MAX_FONT_SCALES = { content: 2, control: 1.5, bar: 1.3 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  mono: 'JetBrainsMono-Regular',
} as const;

export const TYPOGRAPHY = StyleSheet.create({
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 15 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 20 },
});

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stack: { gap: 8 },
  padded: { padding: 12, gap: 8 },
  /** A control between the header and a scrolling list. */
  pinned: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4, gap: 8 },
  content: { padding: 16, gap: 20, flexGrow: 1 },
  list: { padding: 16, gap: 8, flexGrow: 1 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});
