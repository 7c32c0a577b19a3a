import { DAY, HOUR, MINUTE } from './time.js';

export const NEED_LENGTH = { min: 20, max: 1000 };
export const PRICE_TRY = { min: 100, max: 100_000 };
export const DURATION_MIN = { min: 15, max: 24 * 60 };
export const NAME_LENGTH = { min: 2, max: 80 };
export const ADDRESS_LENGTH = { min: 10, max: 300 };
export const BIO_LENGTH = { max: 1500 };
export const NOTE_LENGTH = { max: 200 };
export const OFFER_MESSAGE_LENGTH = { max: 1000 };

export const WINDOW_DAYS = 90;
export const REQUEST_LIFE = 14 * DAY;
export const HOLD_LIFE = 15 * MINUTE;
export const FREE_CANCELLATION_NOTICE = 24 * HOUR;

export const COURSE_DATES = 10;
export const OPEN_REQUESTS_PER_CLIENT = 50;
export const OFFERS_PER_EXPERT_AND_REQUEST = 20;
export const UPLOAD_BYTES = 10 * 1024 * 1024;
export const DOCUMENTS_PER_EXPERT = 40;
export const PAGE_SIZE = { usual: 20, max: 100 };
