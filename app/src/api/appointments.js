import { api } from './transport';

export const fetchVisitPage = (when, cursor) => api.get('/appointments', { when, cursor });

export const fetchAppointment = (id) => api.get(`/appointments/${id}`);

export const fetchCalendarFile = (id) => api.get(`/appointments/${id}/calendar`);
