/** The dates of one course make one card, which counts as answered once all of them are. */
export function foldCourses(requests) {
  const cards = new Map();
  for (const request of requests) {
    const key = (request.onlyExpertId && request.courseId) || request.id;
    const card = cards.get(key) ?? { ...request, ids: [], offerCount: 0 };
    cards.set(key, {
      ...card,
      ids: [...card.ids, request.id],
      windowStart: [card.windowStart, request.windowStart].sort()[0],
      windowEnd: [card.windowEnd, request.windowEnd].sort()[1],
      offerCount: card.offerCount + request.offerCount,
      lowestPriceTRY: card.ids.length ? null : request.lowestPriceTRY,
      myOfferId: card.myOfferId && request.myOfferId,
    });
  }
  return [...cards.values()];
}
