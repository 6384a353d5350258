// Plain data with no imports, since the artwork script reads it too.

export const colors = {
  primary: '#2C3D5B',
  raised: '#41547A',
  /** Only on navy: it has no contrast on white. */
  accent: '#FFD700',

  text: '#1E2B4F',
  muted: '#5A6478',
  mutedOnNavy: '#CBD5E8',
  white: '#FFFFFF',

  page: '#F4F6FA',
  pill: '#F4F4F4',
  tint: '#E7F0FF',
  divider: '#E5EAF2',
  outline: '#7C8594',
  glass: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',

  error: '#C62828',
  errorOnNavy: '#FFC9C4',
  errorTint: '#FDECEC',
  success: '#2E7D32',
  successTint: '#EAF6EC',
  warning: '#B45309',
  warningTint: '#FFF6E8',
  info: '#1565C0',
};

/** A category's colour never stands without its icon. */
export const categoryLooks = {
  sports: {color: '#2E7D32', icon: 'football'},
  music: {color: '#7B3FB5', icon: 'musical-notes'},
  travel: {color: '#00798C', icon: 'airplane'},
  food: {color: '#C2410C', icon: 'restaurant'},
  gaming: {color: '#1565C0', icon: 'game-controller'},
  networking: {color: '#AD1457', icon: 'people'},
  other: {color: '#5A6478', icon: 'sparkles'},
};

/** The browser's bundled outline. */
export const mapColors = {
  land: '#E9ECE4',
  country: '#E4EFDA',
  urban: '#F5F2EB',
  department: '#CFCBD6',
  border: '#A9A3B8',
  shore: '#D2E6EC',
  water: '#B3D4E8',
  road: '#F7DFA8',
  roadEdge: '#DFC287',
  grain: 'rgba(30, 43, 79, 0.09)',
  halo: '#F7F6F1',
  cityInk: '#41547A',
  venueInk: '#6A6470',
  parkInk: '#3F7445',
  waterInk: '#2F6C94',
};

export const space = {xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32};

export const radius = {sm: 8, field: 10, md: 12, row: 14, lg: 16, xl: 20, panel: 32, round: 999};

export const sizes = {touch: 44, control: 48, column: 520, dialog: 340};

export const shadows = {
  card: '0 2px 8px rgba(30, 43, 79, 0.1)',
  floating: '0 3px 12px rgba(30, 43, 79, 0.22)',
};

/** Takes the browser's focus ring off an element whose focus is shown some other way. */
export const noFocusRing = {outlineWidth: 0, outlineStyle: 'solid'};

// Android ignores `fontWeight` for bundled fonts, so each weight is a family.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 41},
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  header: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  strong: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  link: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  // Safari zooms the page in on a field with smaller text.
  input: {fontFamily: fonts.regular, fontSize: 16},
  tag: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  tiny: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  credit: {fontFamily: fonts.regular, fontSize: 10, lineHeight: 14},
};
