// Control characters other than tab and newline, and halves of surrogate pairs, cannot be stored or shown.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;
const ALPHABET = 'aAbBcCçÇdDeEfFgGğĞhHıIiİjJkKlLmMnNoOöÖpPqQrRsSşŞtTuUüÜvVwWxXyYzZ';

/** The form in which users' text is measured and stored. */
export function tidy(text) {
  return text.replace(UNSTORABLE, '').normalize('NFC').trim();
}

/** Length in code points, as app, server and database all count it. */
export function textLength(text) {
  return [...tidy(text)].length;
}

/** The form in which text is searched: no case, no marks, and one letter for I, İ, ı and i. */
export function fold(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

function letterRank(letter) {
  const place = ALPHABET.indexOf(letter);
  if (place >= 0) return 0x110000 + (place >> 1);
  const plain = fold(letter);
  return plain && plain !== letter ? letterRank(plain[0]) : letter.codePointAt(0);
}

/** Turkish alphabetical order. Hermes has no dependable Turkish collator. */
export function compareTurkish(a, b) {
  for (let i = 0; i < Math.min(a.length, b.length); i += 1) {
    const difference = letterRank(a[i]) - letterRank(b[i]);
    if (difference) return difference;
  }
  return a.length - b.length;
}

/** A Turkish keyboard capitalises i as İ, which `toLowerCase` would turn into two code points. */
export function canonicalEmail(text) {
  return tidy(text).replace(/[İı]/g, 'i').toLowerCase();
}

/** Drops what people paste between the digits of a code, phone number or IBAN. */
export function withoutSeparators(text) {
  return text.replace(/[\s\u200b-\u200f.()\u2010-\u2015-]/g, '');
}

function initialOf(word) {
  const [letter] = word;
  return letter === 'i' ? 'İ' : letter.toUpperCase();
}

const wordsOf = (name) => (name ?? '').split(/\s+/).filter(Boolean);

/** "Ayşe Nur Yılmaz" is "Ayşe Y.": all that an expert sees of a client before a booking. */
export function shortName(name) {
  const words = wordsOf(name);
  return words.length > 1 ? `${words[0]} ${initialOf(words.at(-1))}.` : (words[0] ?? '');
}

/** "Ayşe Nur Yılmaz" is "A. Y.". */
export function initials(name) {
  const words = wordsOf(name);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) => `${initialOf(word)}.`).join(' ');
}
