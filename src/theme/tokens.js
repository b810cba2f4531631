const BLUE = '#2350E8';
const INK = '#14161B';
const WHITE = '#FFFFFF';

const sharedColors = {
  button: BLUE,
  onButton: WHITE,
  backdrop: '#000000',
  transparent: 'transparent',
  /** Power zones 1 to 7. */
  zones: ['#C3CAD6', '#7FAAF0', '#6FC59B', '#EBC252', '#F2975A', '#E56F6F', '#A78BEA'],
};

export const lightColors = {
  ...sharedColors,
  page: '#F6F7F9',
  card: WHITE,
  inset: '#F1F3F7',
  hero: INK,
  tabBar: INK,
  text: INK,
  secondary: '#5B6270',
  hairline: '#E7E9EE',
  track: '#DDE2EC',
  muted: '#AEB5C2',
  accent: BLUE,
  accentTint: '#EAEFFE',
  good: '#0F7A57',
  goodTint: '#E1F4EC',
  caution: '#B34E08',
  cautionTint: '#FDEEDF',
  danger: '#C9302C',
};

export const darkColors = {
  ...sharedColors,
  page: INK,
  card: '#22262F',
  inset: '#2A2F3A',
  hero: '#22262F',
  tabBar: '#0A0B0E',
  text: WHITE,
  secondary: '#A6ADBB',
  hairline: '#343945',
  track: '#3B414F',
  muted: '#6B7383',
  accent: '#9DB4FF',
  accentTint: '#252E4D',
  good: '#6FDDB0',
  goodTint: '#1F3832',
  caution: '#F2975A',
  cautionTint: '#3B2C22',
  danger: '#F08A8A',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const radii = { row: 14, card: 20, sheet: 28, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;

export const shadows = {
  card: '0 2px 10px rgba(20, 22, 27, 0.04)',
  button: '0 6px 16px rgba(35, 80, 232, 0.28)',
  lifted: '0 12px 28px rgba(20, 22, 27, 0.28)',
};
