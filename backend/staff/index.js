import { panel } from './panel.js';

export const staffPanel = { plugin: (app, { ctx }) => app.register(panel, { ctx, prefix: '/staff' }) };
