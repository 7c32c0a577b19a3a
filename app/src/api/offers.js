import { api } from './transport';

export const fetchFeed = (filters) => api.get('/feed', filters);

export const fetchFeedRequest = (id) => api.get(`/feed/${encodeURIComponent(id)}`);

export const setHidden = ({ ids, hidden }) =>
  Promise.all(ids.map((id) => api.post(`/feed/${id}/${hidden ? 'hide' : 'unhide'}`)));

export const fetchOwnOffers = (status, cursor) => api.get('/offers', { status, cursor });

export const sendOffer = ({ requestId, replacesId, body }) =>
  api.create(replacesId ? `/offers/${replacesId}/revise` : `/requests/${requestId}/offers`, body);

export const withdrawOffer = (id) => api.post(`/offers/${id}/withdraw`);
