import { createStore } from '../utils/store';

export const online = createStore(navigator.onLine);

for (const event of ['online', 'offline']) window.addEventListener(event, () => online.set(navigator.onLine));
