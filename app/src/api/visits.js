import { api } from './transport';

export const fetchProgress = (id) => api.get(`/appointments/${id}/progress`);
export const fetchFreeTimes = (id, day) => api.get(`/appointments/${id}/free-times`, { day });
export const fetchReviewPrompt = () => api.get('/me/review-prompt');
export const fetchPayoutPage = (cursor) => api.get('/earnings', { cursor });

/** By the action's name in rules/states/appointment.js. */
export const VISIT_CALLS = {
  ask: (id, body) => api.create(`/appointments/${id}/changes`, body),
  agree: (_, change) => api.post(`/changes/${change.id}/agree`),
  withdraw: (_, change) => api.post(`/changes/${change.id}/withdraw`),
  reschedule: (id, { startsAt }) => api.post(`/appointments/${id}/reschedule`, { startsAt }),
  cancel: (id) => api.post(`/appointments/${id}/cancel`),
  complete: (id) => api.post(`/appointments/${id}/complete`),
  noShow: (id) => api.post(`/appointments/${id}/no-show`),
  dispute: (id, body) => api.post(`/appointments/${id}/dispute`, body),
  review: (id, body) => api.create(`/appointments/${id}/review`, body),
};
