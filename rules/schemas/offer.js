import { VISIT_MODES } from '../categories.js';
import { ADDRESS_LENGTH, DURATION_MIN, NAME_LENGTH, OFFER_MESSAGE_LENGTH } from '../limits.js';
import { SERVICES } from '../services.js';
import { withoutSeparators } from '../text.js';
import { boundedText, choice, cleanedText, instant, liraAmount, record, singleLine, wholeNumber } from './fields.js';

export const serviceId = () => choice(SERVICES.map((service) => service.id));

export const offerSchema = record({
  service: serviceId().required(),
  priceTRY: liraAmount().required(),
  proposedAt: instant().required(),
  durationMin: wholeNumber(DURATION_MIN).required(),
  mode: choice(VISIT_MODES).required(),
  message: boundedText(OFFER_MESSAGE_LENGTH),
});

/** A Turkish number in any usual spelling becomes +90…; a foreign one keeps its own country code. */
function internationalPhone(text) {
  const digits = withoutSeparators(text).replace(/^00/, '+');
  return digits.replace(/^(?:\+?90)?0?([1-9]\d{9})$/, '+90$1');
}

/** Where a home visit takes place, and who opens the door. */
export const doorSchema = record({
  address: boundedText(ADDRESS_LENGTH),
  contactName: singleLine(NAME_LENGTH),
  contactPhone: cleanedText(internationalPhone).matches(/^\+(90\d{10}|(?!90)[1-9]\d{7,14})$/, 'invalid_phone'),
});

export const checkoutSchema = doorSchema.shape({ paymentToken: singleLine({ max: 500 }).required() });
