import { api } from './transport';

/** Sends this device's changes, and brings back whatever changed after the revision `since`. */
export const exchangeJournal = (body) => api.post('/medications/sync', body);
