import { ON_WEB } from '../config/environment';

export const SPACE = { xxs: 2, xs: 4, sm: 8, cards: 10, md: 12, lg: 16, xl: 20, xxl: 32 };
export const RADIUS = { chip: 8, control: 10, tile: 12, card: 14, dialog: 16, hero: 18, sheet: 20, round: 999 };
export const SIZE = { touch: 44, bar: 56, rail: 260, signIn: 460, reading: 720, content: 1200 };
export const BREAKPOINTS = { twoColumns: 640, rail: 900, threeColumns: 1024 };

/** Phones scale points by the reader's text size. Browsers scale only rem. */
const scalable = (points) => (ON_WEB ? `${points / 16}rem` : points);

/** A browser's `maxFontSizeMultiplier`, for the few labels whose box cannot grow. */
export function cappedType({ fontSize, lineHeight }, multiplier) {
  if (!ON_WEB || !multiplier) return null;
  const capped = (rem) => `min(${rem}, ${parseFloat(rem) * 16 * multiplier}px)`;
  return { fontSize: capped(fontSize), lineHeight: capped(lineHeight) };
}

function face(family, size, lineHeight) {
  const fontFamily = ON_WEB ? `${family}, system-ui, sans-serif` : family;
  return { fontFamily, fontSize: scalable(size), lineHeight: scalable(lineHeight) };
}

export const TYPE = {
  hero: face('InterBold', 24, 30),
  title: face('InterBold', 20, 26),
  heading: face('InterBold', 16, 22),
  strong: face('InterSemiBold', 15, 22),
  body: face('InterRegular', 15, 22),
  label: face('InterSemiBold', 13, 18),
  caption: face('InterRegular', 13, 18),
  tab: face('InterSemiBold', 11, 14),
  // Safari zooms in on a field whose text is under 16.
  input: face('InterRegular', 16, 22),
};
