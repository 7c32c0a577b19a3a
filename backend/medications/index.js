import { drugRoutes } from '../drugs/routes.js';
import { medicationRoutes } from './routes.js';

export const medications = { routes: [...medicationRoutes, ...drugRoutes] };
