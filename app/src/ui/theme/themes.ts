const LIGHT_COLORS = {
  background: '#F4F3F0',
  card: '#FFFFFF',
  fill: '#EEEDE9',
  hairline: '#E6E4DF',
  /** The selected segment of a control whose track is `hairline`. */
  raised: '#FFFFFF',
  /** Handles, dotted lines and outlines. Too faint for text. */
  muted: '#A3A8B3',
  text: '#15191E',
  secondary: '#59626C',
  inverse: '#15191E',
  onInverse: '#FFFFFF',
  actionOnInverse: '#78B4FF',
  action: '#0B5FCC',
  actionTint: '#E6EFFB',
  onAction: '#FFFFFF',
  positive: '#0A7339',
  positiveTint: '#E2F4E9',
  warning: '#8A4A00',
  warningTint: '#FFF0D6',
  danger: '#BA1F1A',
  dangerTint: '#FDE8E6',
  highlight: '#FFCC00',
  onHighlight: '#15191E',
  star: '#F5A800',
  scrim: '#11151A73',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#11151A',
  card: '#1C2229',
  fill: '#29313A',
  hairline: '#2D353E',
  raised: '#4A5562',
  muted: '#66717F',
  text: '#F0F1F2',
  secondary: '#A2ABB5',
  inverse: '#F0F1F2',
  onInverse: '#15191E',
  actionOnInverse: '#0B5FCC',
  action: '#78B4FF',
  actionTint: '#1B3049',
  onAction: '#11151A',
  positive: '#55D68B',
  positiveTint: '#173526',
  warning: '#FFB84D',
  warningTint: '#3B2C12',
  danger: '#FF8A80',
  dangerTint: '#432120',
  highlight: '#FFCC00',
  onHighlight: '#15191E',
  star: '#FFB84D',
  scrim: '#000000A6',
};

export type ThemeName = 'light' | 'dark';

export interface Theme {
  name: ThemeName;
  colors: Record<ColorName, string>;
  /** A `boxShadow` value, only for what floats over the map. */
  floatingShadow: string;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', colors: LIGHT_COLORS, floatingShadow: '0 2px 12px rgba(21, 25, 30, 0.16)' },
  // A shadow alone does not separate a dark card from the dark map, so it has a ring too.
  dark: {
    name: 'dark',
    colors: DARK_COLORS,
    floatingShadow: '0 0 0 1px #39424D, 0 2px 12px rgba(0, 0, 0, 0.5)',
  },
};

export type Tone =
  'neutral' | 'primary' | 'action' | 'positive' | 'warning' | 'danger' | 'highlight' | 'inverse';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'fill' },
  primary: { foreground: 'onAction', background: 'action' },
  action: { foreground: 'action', background: 'actionTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  highlight: { foreground: 'onHighlight', background: 'highlight' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
};
