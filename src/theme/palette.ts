export const LIGHT_PALETTE = {
  isDark: false,
  background: '#e8eaef',
  surface: '#f5f6f8',
  surfaceVariant: '#e4e7ed',
  navigationBar: '#eceef2',
  divider: '#c7ccd6',
  outline: '#7a8294',
  text: '#1a1d24',
  textMuted: '#4a5060',
  textHint: '#5f6678',
  primary: '#09714e',
  onPrimary: '#ffffff',
  primaryContainer: '#dcf9ee',
  error: '#bf2329',
  errorContainer: '#fbe9ea',
  warning: '#7d5e04',
  warningContainer: '#fdf3d3',
  scrim: '#0f0f1180',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = Exclude<keyof Palette, 'isDark'>;

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0f0f11',
  surface: '#1a1a1f',
  surfaceVariant: '#242429',
  navigationBar: '#141417',
  divider: '#2e2e36',
  outline: '#7a7a85',
  text: '#f0f0f2',
  textMuted: '#a0a0a8',
  textHint: '#94949e',
  primary: '#10b981',
  onPrimary: '#0f0f11',
  primaryContainer: '#0b3326',
  error: '#f87171',
  errorContainer: '#3d1f1f',
  warning: '#fbbf24',
  warningContainer: '#332a0b',
  scrim: '#000000b3',
};

/** A foreground color with the background that it is legible on. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
