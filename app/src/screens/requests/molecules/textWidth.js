import { PixelRatio } from 'react-native';
import { ON_WEB } from '../../../config/environment';

/** A width that grows with the reader's text size. */
export const textWidth = (points) => (ON_WEB ? `${points / 16}rem` : points * PixelRatio.getFontScale());
