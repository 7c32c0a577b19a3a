import { api } from './transport';

export const payForOffer = (offerId, body) => api.create(`/offers/${offerId}/checkout`, body);

export const fetchPayment = (id) => api.get(`/payments/${id}`);

export const backOutOfPayment = (id) => api.post(`/payments/${id}/cancel`);
