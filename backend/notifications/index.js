import { mailDueNotices, noticeShownLive } from './mail.js';
import { routes } from './routes.js';

export const notifications = {
  routes,
  sweeps: { 'notices.mail': mailDueNotices },
  outgoingFrames: { 'notification.new': noticeShownLive },
};
