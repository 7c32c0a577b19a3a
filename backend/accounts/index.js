import { routes } from './routes.js';

export const accounts = { routes };
