import { api } from './transport';

export const threadUrl = ({ requestId, expertId }) => `/requests/${requestId}/threads/${expertId}`;

export const fetchThreads = (cursor) => api.get('/threads', { cursor });

export const fetchHistory = (address, cursor) => api.get(`${threadUrl(address)}/messages`, { cursor, limit: 40 });

export const setBlocked = (address, blocked) => api.post(`${threadUrl(address)}/${blocked ? 'block' : 'unblock'}`);
