import { courseOffersSchema, courseSchema } from '#rules/schemas/course.js';
import { answerCourse, askForCourse } from './change.js';
import { readCourse } from './read.js';

const routes = [
  {
    method: 'POST',
    path: '/courses',
    summary: 'Ask the expert of an appointment for up to ten more dates',
    access: ['client'],
    consent: true,
    creates: true,
    body: courseSchema,
    run: (ctx, { user, body }) => askForCourse(ctx, user, body),
  },
  {
    method: 'GET',
    path: '/courses/:id',
    summary: 'A course’s requests by date, each with its expert’s latest offer',
    access: ['client', 'expert'],
    run: (ctx, { user, params }) => readCourse(ctx, user, params.id),
  },
  {
    method: 'POST',
    path: '/courses/:id/offers',
    summary: 'Offer on several dates of a course: on all that are named, or on none',
    access: ['expert'],
    creates: true,
    body: courseOffersSchema,
    run: (ctx, { user, params, body }) => answerCourse(ctx, user, params.id, body),
  },
];

export const courses = { routes };
