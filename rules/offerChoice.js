// How a client's offers are ordered and marked. Nothing but price, time and rating counts: nobody can pay for a place.
import { millis } from './time.js';

export const OFFER_ORDERS = ['price', 'rating', 'time'];
export const COMPARED_AT_MOST = 3;

/** Lower is better in each. An expert without reviews comes after every rated one. */
const SCORES = {
  price: (offer) => offer.priceTRY,
  rating: (offer) => (offer.expert.ratingCount ? -offer.expert.ratingAvg : 0),
  time: (offer) => millis(offer.proposedAt),
};

/** The offers that still stand. One whose time passes while the screen is open gains that obstacle. */
export function standingOffers(offers, now) {
  return offers
    .filter((offer) => offer.status === 'sent')
    .map((offer) =>
      !offer.obstacle && millis(offer.proposedAt) <= now ? { ...offer, obstacle: 'time_passed' } : offer,
    );
}

/** Payable offers come first. Equal ratings go by their number of reviews, and other ties by price, then time. */
export function orderOffers(offers, order) {
  const steps = [
    (offer) => Number(Boolean(offer.obstacle)),
    SCORES[order],
    (offer) => (order === 'rating' ? -offer.expert.ratingCount : 0),
    SCORES.price,
    SCORES.time,
  ];
  return [...offers].sort((a, b) => steps.map((step) => step(a) - step(b)).find(Boolean) ?? 0);
}

/** For each payable offer's id, the orders in which it leads. What all of them share marks none. */
export function offerMarks(offers) {
  const payable = offers.filter((offer) => !offer.obstacle);
  const marks = new Map(payable.map((offer) => [offer.id, []]));
  for (const order of OFFER_ORDERS) {
    const best = Math.min(...payable.map(SCORES[order]));
    const leaders = payable.filter((offer) => SCORES[order](offer) === best);
    if (leaders.length < payable.length) leaders.forEach((offer) => marks.get(offer.id).push(order));
  }
  return marks;
}

/** Where a price and the booked prices lie on a bar from 0 to 1 that holds them all, with a margin at each end. */
export function priceScale(priceTRY, { lowTRY, medianTRY, highTRY }) {
  const least = Math.min(priceTRY, lowTRY);
  const span = Math.max(priceTRY, highTRY) - least;
  const at = (lira) => (span ? 0.05 + (0.9 * (lira - least)) / span : 0.5);
  return { price: at(priceTRY), low: at(lowTRY), median: at(medianTRY), high: at(highTRY) };
}
