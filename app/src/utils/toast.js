import { errorText } from '../i18n';
import { createStore } from './store';

export const shownToast = createStore(null);

/** A passing line at the top of the screen. `tone` is green, red or brand; `onPress` makes it a way in. */
export function showToast(text, { tone = 'green', onPress } = {}) {
  shownToast.set({ text, tone, onPress });
}

export const showFailure = (error) => showToast(errorText(error), { tone: 'red' });
