import { api } from './transport';

export const fetchNotices = (cursor) => api.get('/notifications', { cursor });

/** Without ids, all of them. */
export const markNoticesRead = (ids) => api.post('/notifications/read', { ids });
