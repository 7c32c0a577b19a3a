import { api } from './transport';

export const fetchCourse = (id) => api.get(`/courses/${encodeURIComponent(id)}`);

export const askForCourse = (body) => api.create('/courses', body);

export const answerCourse = (id, body) => api.create(`/courses/${id}/offers`, body);
