const CURRENCY = /^(?:₺|tl|try)\s*|\s*(?:₺|tl|try|lira)\.?$/gi;
// Digits, plain or in groups of three with one separator, then an optional fraction behind the other separator.
const AMOUNT = /^(\d+|[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

/** Reads a price as people type it. Returns `{ lira }`, or `{ error }` with `whole_lira` or `invalid`. */
export function parseLira(text) {
  const bare = text.replace(/\s+/g, ' ').trim().replace(CURRENCY, '');
  const [, whole, groupMark, fractionMark, fraction] = AMOUNT.exec(bare) ?? [];
  if (!whole || (groupMark && groupMark === fractionMark)) return { error: 'invalid' };
  if (Number(fraction ?? 0) > 0) return { error: 'whole_lira' };
  return { lira: Number(whole.replace(/\D/g, '')) };
}

export function formatLira(lira, language = 'tr') {
  return `₺${String(lira).replace(/\B(?=(\d{3})+$)/g, language === 'tr' ? '.' : ',')}`;
}

/** A partial refund rounds up, in the client's favour. */
export function shareOf(lira, percent) {
  return Math.ceil((lira * percent) / 100);
}
