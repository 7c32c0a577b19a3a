import { choice } from '#rules/schemas/fields.js';
import { pageQuery } from '../core/paging.js';
import { originOf } from '../http/mountRoute.js';
import { calendarFile } from './calendarFile.js';
import { appointmentFor, listAppointments } from './queries.js';

const access = ['client', 'expert'];

export const routes = [
  {
    method: 'GET',
    path: '/appointments',
    access,
    summary: 'The caller’s appointments',
    query: pageQuery.shape({ when: choice(['upcoming', 'past']) }),
    run: (ctx, { user, query }) => listAppointments(ctx, user, query),
  },
  {
    method: 'GET',
    path: '/appointments/:id',
    access,
    summary: 'An appointment',
    run: (ctx, { user, params }) => appointmentFor(ctx, user, params.id),
  },
  {
    method: 'GET',
    path: '/appointments/:id/calendar',
    access,
    summary: 'An appointment as a calendar file, without health data',
    run: async (ctx, { user, params, request }) =>
      calendarFile(await appointmentFor(ctx, user, params.id), originOf(ctx, request)),
  },
];
