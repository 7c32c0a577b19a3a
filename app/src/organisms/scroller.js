import { ON_WEB } from '../config/environment';

/** Props for any scrolling area: a tap works while the keyboard is up, and in a browser the arrow keys can reach it. */
export const SCROLLER = {
  keyboardShouldPersistTaps: 'handled',
  ...(ON_WEB && { tabIndex: 0, dataSet: { focus: 'inside' } }),
};
