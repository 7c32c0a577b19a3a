import { messageSchema, receiptSchema } from '#rules/schemas/chat.js';
import { record } from '#rules/schemas/fields.js';
import { wrongState } from '../core/problem.js';
import { postMessage } from './post.js';
import { noteAllDeliveries, noteDelivery, noteReading } from './receipts.js';

export const chatFrames = {
  'message.send': {
    schema: messageSchema,
    async run(ctx, { user, data, peer }) {
      // What a client writes to an expert counts as health data.
      if (user.role === 'client' && !user.healthConsent) throw wrongState('consent_required');
      peer.send('message.stored', await postMessage(ctx, { ...data, senderId: user.id }));
    },
  },
  'message.delivered': { schema: receiptSchema, run: (ctx, { user, data }) => noteDelivery(ctx, user, data.id) },
  'message.read': { schema: receiptSchema, run: (ctx, { user, data }) => noteReading(ctx, user, data.id) },
  'message.caughtUp': { schema: record({}), run: (ctx, { user }) => noteAllDeliveries(ctx, user) },
};
