import { sendDueRefunds } from './refunds.js';
import { gatewayEntrances, routes } from './routes.js';
import { reconcileDue } from './settle.js';

export const checkout = {
  routes,
  plugin: gatewayEntrances,
  sweeps: { 'payments.reconcile': reconcileDue, 'payments.refund': sendDueRefunds },
};
