import { expertRoutes } from './routes.js';

export const experts = { routes: expertRoutes };
