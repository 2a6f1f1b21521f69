/** The only source of colors, type, radii, spacing and motion. Tailwind reads this file too. */

export const NEUTRAL_COLORS = {
  light: {
    background: '#F3F6F4',
    surface: '#FFFFFF',
    surfaceMuted: '#EDF1EE',
    border: '#DCE4DF',
    text: '#12261F',
    textMuted: '#56665F',
    error: '#A31D1D',
    errorContainer: '#FDE8E6',
    outline: '#B4C1BA',
    cardBorder: '#FFFFFF',
    inverse: '#12261F',
    onInverse: '#FFFFFF',
    onBrand: '#FFFFFF',
    onBrandMuted: '#DDE6E4',
    brandHighlight: 'rgba(255,255,255,0.16)',
    scrim: 'rgba(6,12,10,0.5)',
  },
  dark: {
    background: '#0C1412',
    surface: '#151F1C',
    surfaceMuted: '#1D2A26',
    border: '#2B3A35',
    text: '#E4EDE8',
    textMuted: '#9AABA3',
    error: '#F99191',
    errorContainer: '#421C1C',
    outline: '#4C5F58',
    cardBorder: '#2B3A35',
    inverse: '#E4EDE8',
    onInverse: '#151F1C',
    onBrand: '#FFFFFF',
    onBrandMuted: '#DDE6E4',
    brandHighlight: 'rgba(255,255,255,0.16)',
    scrim: 'rgba(0,0,0,0.65)',
  },
} as const;

/** `brand` is the solid background of the tab bar, the featured card and the app mark. */
export const ACCENT_COLORS = {
  green: {
    light: { primary: '#005A32', primaryContainer: '#E3F0E8', onPrimary: '#FFFFFF' },
    dark: { primary: '#5FC08E', primaryContainer: '#183327', onPrimary: '#04210F' },
    brand: '#005A32',
  },
  teal: {
    light: { primary: '#08636B', primaryContainer: '#DFF1F2', onPrimary: '#FFFFFF' },
    dark: { primary: '#56C2CA', primaryContainer: '#133236', onPrimary: '#032124' },
    brand: '#08565D',
  },
  blue: {
    light: { primary: '#1A4FBF', primaryContainer: '#E4ECFC', onPrimary: '#FFFFFF' },
    dark: { primary: '#8CB2FA', primaryContainer: '#1A2946', onPrimary: '#08183A' },
    brand: '#17419B',
  },
  violet: {
    light: { primary: '#5B32B8', primaryContainer: '#EDE7FB', onPrimary: '#FFFFFF' },
    dark: { primary: '#B9A2F7', primaryContainer: '#2A2146', onPrimary: '#1C0D40' },
    brand: '#4A2896',
  },
  magenta: {
    light: { primary: '#8A1F7E', primaryContainer: '#F8E6F5', onPrimary: '#FFFFFF' },
    dark: { primary: '#E79ADD', primaryContainer: '#3A1D37', onPrimary: '#32072D' },
    brand: '#701966',
  },
  slate: {
    light: { primary: '#33435A', primaryContainer: '#E6EAF0', onPrimary: '#FFFFFF' },
    dark: { primary: '#AEBCD0', primaryContainer: '#252E3B', onPrimary: '#111A27' },
    brand: '#2B394D',
  },
} as const;

export const STAGE_COLORS = {
  G1: {
    fill: '#1FA85A',
    light: { text: '#11632F', container: '#DDF5E5' },
    dark: { text: '#86E0A8', container: '#13301F' },
  },
  G2: {
    fill: '#7DB928',
    light: { text: '#3F610B', container: '#EAF5D6' },
    dark: { text: '#BCE27C', container: '#252F12' },
  },
  G3a: {
    fill: '#E9B400',
    light: { text: '#6E5200', container: '#FCF2C8' },
    dark: { text: '#F5D564', container: '#352C0E' },
  },
  G3b: {
    fill: '#F47D1F',
    light: { text: '#8F3D05', container: '#FEE8D3' },
    dark: { text: '#FBB681', container: '#3B2410' },
  },
  G4: {
    fill: '#EA4335',
    light: { text: '#A01C12', container: '#FDE2DF' },
    dark: { text: '#F9A59E', container: '#401A17' },
  },
  G5: {
    fill: '#B3174A',
    light: { text: '#86103A', container: '#FADDE6' },
    dark: { text: '#F7A3BF', container: '#3D1423' },
  },
} as const;

/** Font size and line height, in points. */
export const FONT_SIZES = {
  label: [12, 16],
  caption: [13, 18],
  body: [15, 22],
  rowTitle: [16, 22],
  header: [17, 24],
  subtitle: [22, 28],
  title: [28, 34],
  resultValue: [36, 40],
  number: [20, 26],
} as const;

export const RADII = { chip: 10, input: 14, card: 20, resultCard: 24, sheet: 28 } as const;

export const SPACING = { screenMargin: 18, cardGap: 14, cardPadding: 16 } as const;

export const SIZES = {
  input: 52,
  button: 52,
  rowMinHeight: 56,
  touchTarget: 44,
  contentMaxWidth: 640,
} as const;

export const SHADOWS = {
  medium: '0 4px 12px rgba(18,38,31,0.07)',
  high: '0 12px 28px rgba(18,38,31,0.12)',
} as const;

export const DURATIONS_MS = { layout: 180, sheet: 260, gauge: 450 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'IBMPlexMono-SemiBold',
} as const;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
