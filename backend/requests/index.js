import { announceRequests } from './announce.js';
import { expireRequests } from './end.js';
import { routes } from './routes.js';

export const requests = {
  routes,
  jobs: { 'requests.announce': announceRequests },
  sweeps: { 'requests.expire': expireRequests },
};
