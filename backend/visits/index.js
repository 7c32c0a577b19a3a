import { visitRoutes } from './routes.js';
import { visitStaffRoutes } from './staffRoutes.js';
import { visitSweeps } from './sweeps.js';

export const visits = { routes: [...visitRoutes, ...visitStaffRoutes], sweeps: visitSweeps };
