import { api } from './transport';

export const fetchExperts = (filters, cursor) => api.get('/experts', { ...filters, cursor });

export const fetchExpert = (id) => api.get(`/experts/${encodeURIComponent(id)}`);

export const fetchExpertReviews = (id, cursor) => api.get(`/experts/${encodeURIComponent(id)}/reviews`, { cursor });
