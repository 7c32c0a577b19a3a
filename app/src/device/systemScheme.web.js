import { createStore } from '../utils/store';

// A query of our own. Chromium drops a change event if the query is read first, and libraries read Appearance's.
const query = window.matchMedia('(prefers-color-scheme: dark)');

export const systemIsDark = createStore(query.matches);

query.addEventListener('change', ({ matches }) => systemIsDark.set(matches));
