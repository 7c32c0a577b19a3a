import { routes } from './routes.js';

export const appointments = { routes };
