import { PixelRatio } from 'react-native';
import { ON_WEB } from '../../../config/environment';

/** A width that grows with the reader's text size. */
export const textWidth = (points) => (ON_WEB ? `${points / 16}rem` : points * PixelRatio.getFontScale());

/** For the words in a wrapping row: with large text they take a line of their own, so that none is cut in two. */
export const wordsFrom = (points) => ({ flexGrow: 1, flexShrink: 1, flexBasis: textWidth(points) });
