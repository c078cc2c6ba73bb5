const lightPalette = {
  background: '#f2f2f7',
  card: '#ffffff',
  fill: '#e6e6eb',
  raisedFill: '#ffffff',
  separator: '#e5e5e8',
  outline: '#8e8e93',
  text: '#111113',
  secondaryText: '#636368',
  accent: '#0062cc',
  accentSurface: '#e1edfb',
  accentMuted: '#99c0eb',
  success: '#1d7a35',
  successSurface: '#e3f6e8',
  warning: '#8f4a00',
  warningSurface: '#fff1d9',
  error: '#bd2119',
  errorSurface: '#ffe4e2',
  filledButton: '#0a6fe0',
  onColor: '#ffffff',
  switchTrack: '#34c759',
  brand: '#0e9384',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  background: '#141414',
  card: '#242428',
  fill: '#323236',
  raisedFill: '#55555a',
  separator: '#38383b',
  outline: '#8e8e93',
  text: '#f2f2ed',
  secondaryText: '#a5a29b',
  accent: '#4da3ff',
  accentSurface: '#1d2f45',
  accentMuted: '#35577e',
  success: '#30d158',
  successSurface: '#1e3a27',
  warning: '#ffb340',
  warningSurface: '#45351f',
  error: '#ff7b72',
  errorSurface: '#452827',
  filledButton: '#0a6fe0',
  onColor: '#ffffff',
  switchTrack: '#30d158',
  brand: '#0e9384',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light: lightPalette, dark: darkPalette };

/** Backgrounds of icon tiles and project initials. White text reaches 4.5:1 on each. */
export const tileColors = {
  blue: '#0a6fe0',
  indigo: '#5e5ce6',
  purple: '#9a44c9',
  pink: '#c2357f',
  red: '#d92d24',
  orange: '#c94a17',
  amber: '#b35f00',
  green: '#22843b',
  teal: '#0b8275',
  gray: '#6e6e73',
};
export type TileColor = keyof typeof tileColors;

export const typography = {
  display: { fontSize: 48, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 24, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, fontWeight: '400' },
  callout: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '500' },
  footnote: { fontSize: 13, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '500' },
} as const;
export type TextVariant = keyof typeof typography;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 8, button: 14, card: 22, sheet: 32, pill: 999 } as const;

export const sizes = {
  row: 52,
  button: 50,
  chip: 36,
  touchTarget: 44,
  iconTile: 30,
  smallLogo: 26,
  rowLogo: 36,
  cardLogo: 44,
  heroLogo: 60,
  smallIcon: 16,
  icon: 20,
  largeIcon: 36,
  readableWidth: 640,
} as const;

export const shadows = { floating: '0 4px 20px rgba(0, 0, 0, 0.16)' } as const;

export const motion = { fastMs: 150, normalMs: 250, slowMs: 350, pressedScale: 0.97 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;
