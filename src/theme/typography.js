import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Android does not pick a weight within a bundled family, so each weight is its own family.
const regular = { fontFamily: 'Inter_400Regular' };
const semibold = { fontFamily: 'Inter_600SemiBold' };
const bold = { fontFamily: 'Inter_700Bold' };
const heavy = { fontFamily: 'Inter_800ExtraBold' };

/** Keeps a changing number from shifting sideways. */
export const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  live: { ...heavy, fontSize: 128, lineHeight: 144, letterSpacing: -4 },
  liveCompact: { ...heavy, fontSize: 96, lineHeight: 102, letterSpacing: -3 },
  liveClock: { ...heavy, fontSize: 68, lineHeight: 84, letterSpacing: -2 },
  display: { ...heavy, fontSize: 46, lineHeight: 52, letterSpacing: -1.5 },
  title: { ...heavy, fontSize: 34, lineHeight: 39, letterSpacing: -1.2 },
  stat: { ...heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  headline: { ...heavy, fontSize: 26, lineHeight: 31, letterSpacing: -0.8 },
  heading: { ...heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  rowTitle: { ...bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  input: { ...semibold, fontSize: 17 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  strong: { ...bold, fontSize: 15, lineHeight: 21 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  label: { ...semibold, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    ...bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  axis: { ...semibold, fontSize: 11, lineHeight: 14 },
};
