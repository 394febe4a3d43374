export const SPACING = { xs: 4, sm: 8, cardGap: 10, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { badge: 6, control: 12, card: 16, sheet: 24, capsule: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  /** The visible part of a chip or icon button, centred in its touch target. */
  compactControl: 36,
  mainButton: 52,
  tabBar: 52,
  lineBadgeHeight: 26,
  lineBadgeColumn: 44,
} as const;

/** The transparent margin around a compact control; subtract it to align the control with a gutter. */
export const COMPACT_CONTROL_INSET = (SIZE.touchTarget - SIZE.compactControl) / 2;

/** PostScript names, equal to the file names, so that one value resolves on iOS and on Android. */
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILY;

export const TYPOGRAPHY = {
  countdown: { fontFamily: FONT_FAMILY.bold, fontSize: 48, lineHeight: 50, letterSpacing: -1.5 },
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  rowTime: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  destination: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  tab: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
export const MAX_SHEET_TITLE_SCALE = 1.5;
/** For the search bar and captions, which would otherwise hide the map under them. */
export const MAX_MAP_TEXT_SCALE = 1.3;
