import { medicationSyncSchema } from '#rules/schemas/medication.js';
import { syncMedications } from './sync.js';

export const medicationRoutes = [
  {
    method: 'POST',
    path: '/medications/sync',
    summary: 'Send changed medications and dose logs, and get those that changed elsewhere',
    access: ['client'],
    body: medicationSyncSchema,
    bodyLimit: 2 * 1024 * 1024,
    run: (ctx, { user, body }) => syncMedications(ctx, user, body),
  },
];
