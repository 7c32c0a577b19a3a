import { boundedText, record, recordId } from './fields.js';

export const MESSAGE_LENGTH = { max: 4000 };

export const draftSchema = record({ body: boundedText(MESSAGE_LENGTH).required() });

export const messageSchema = draftSchema.shape({
  id: recordId().required(),
  requestId: recordId().required(),
  recipientId: recordId().required(),
});

export const receiptSchema = record({ id: recordId().required() });
