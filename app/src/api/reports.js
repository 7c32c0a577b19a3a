import { api } from './transport';
import { threadUrl } from './chat';

/** `subject` is a review's `{ reviewId }` or a thread's `{ requestId, expertId }`. */
export const fileReport = (subject, body) =>
  api.create(`${subject.reviewId ? `/reviews/${subject.reviewId}` : threadUrl(subject)}/report`, body);
