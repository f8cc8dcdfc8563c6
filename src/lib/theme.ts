export const palettes = {
  light: {
    page: '#E9E9EE',
    card: '#FFFFFF',
    sheet: '#E9E9EE',
    well: '#E9E9EE',
    text: '#111114',
    quiet: '#5B5B63',
    divider: '#C6C6CC',
    accent: '#005FD1',
    onAccent: '#FFFFFF',
    warning: '#9A4A00',
    danger: '#B3261E',
    notice: '#1C1C1E',
    onNotice: '#FFFFFF',
    noticeAccent: '#4DA3FF',
    scrim: '#00000066'
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    sheet: '#0E0E10',
    well: '#2C2C2F',
    text: '#FFFFFF',
    quiet: '#A1A1AA',
    divider: '#38383C',
    accent: '#4DA3FF',
    onAccent: '#000000',
    warning: '#FFB340',
    danger: '#FF7A70',
    notice: '#3A3A3E',
    onNotice: '#FFFFFF',
    noticeAccent: '#8CC4FF',
    scrim: '#00000099'
  }
};

export const personColors = [
  { name: 'Blue', hex: '#005FD1' },
  { name: 'Green', hex: '#1B7032' },
  { name: 'Purple', hex: '#8133B8' },
  { name: 'Orange', hex: '#9A4A00' },
  { name: 'Pink', hex: '#B5206B' },
  { name: 'Teal', hex: '#006B77' },
  { name: 'Olive', hex: '#656400' },
  { name: 'Slate', hex: '#4A5A7A' }
] as const;

export const anniversaryColor = palettes.light.danger;

/** PostScript names, the only ones by which iOS knows an embedded font. */
export const fonts = {
  heavy: 'Nunito-ExtraBold',
  medium: 'Nunito-SemiBold',
  plain: 'Inter-Regular',
  icons: 'MaterialDesignIcons'
};

/** `maxScale` caps how far the system's text size grows text that has little room. */
export const textVariants = {
  title: { fontFamily: fonts.heavy, size: 30, line: 38, maxScale: 1.3 },
  heading: { fontFamily: fonts.heavy, size: 18, line: 24, maxScale: 2 },
  strong: { fontFamily: fonts.heavy, size: 15, line: 21, maxScale: 2 },
  body: { fontFamily: fonts.plain, size: 16, line: 23, maxScale: 2 },
  control: { fontFamily: fonts.medium, size: 16, line: 22, maxScale: 2 },
  caption: { fontFamily: fonts.medium, size: 14, line: 19, maxScale: 2 },
  small: { fontFamily: fonts.medium, size: 12, line: 16, maxScale: 1.5 },
  dayNumber: { fontFamily: fonts.heavy, size: 16, line: 20, maxScale: 1.5 },
  weekday: { fontFamily: fonts.heavy, size: 10, line: 14, maxScale: 1.3 },
  tiny: { fontFamily: fonts.medium, size: 11, line: 15, maxScale: 1.2 }
};

export type Palette = typeof palettes.light;
export type Tone = keyof Palette;
export type TextVariant = keyof typeof textVariants;
