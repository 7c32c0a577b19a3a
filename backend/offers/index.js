import { flagPassedOffers } from './flags.js';
import { routes } from './routes.js';

export const offers = { routes, sweeps: { 'offers.passed': flagPassedOffers } };
