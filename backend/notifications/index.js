import { routes } from './routes.js';

export const notifications = { routes };
