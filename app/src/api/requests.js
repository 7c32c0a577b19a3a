import { api } from './transport';

export const fetchOwnRequests = ({ status, cursor }) => api.get('/requests', { status, cursor });

export const fetchRequest = (id) => api.get(`/requests/${encodeURIComponent(id)}`);

export const postRequest = (body) => api.create('/requests', body);

export const closeRequest = (id, reason) => api.post(`/requests/${id}/close`, { reason });

export const openRequestToAll = (id) => api.post(`/requests/${id}/open-to-all`, {});

/** How many verified experts would see a request from this place, and what they list. */
export const fetchReach = (place) => api.get('/reach', place);
