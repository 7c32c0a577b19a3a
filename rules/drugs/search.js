import { fold } from '../text.js';

const MOST_WORDS = 8;

/** Folded words, each after a space, so that `includes(' par')` finds a word that begins so. "500mg" is two words. */
const spaced = (text) => ` ${(fold(text).match(/[a-z]+|\d+/g) ?? []).join(' ')} `;

function remembered(work) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
}

// Lower is better. A disease ranks by whether the typed text begins one of its names: "tansiyon" is hypertension
// before it is "göz tansiyonu".
function rankOf(entry, phrase, words) {
  if (entry.titles.includes(`|${phrase} |`)) return 0;
  if (entry.names.includes(`|${phrase}`)) return 1;
  const inName = words.every((word) => entry.names.includes(word));
  if (inName) return 2;
  if (words.every((word) => entry.names.includes(word) || entry.ingredient.includes(word))) return 3;
  if (entry.mainUse.includes(`|${phrase} |`)) return 4;
  return entry.uses.includes(`|${phrase}`) ? 5 : 6;
}

/** Returns a search by brand, ingredient or disease, best match first. Each typed word must begin a word of the drug. */
export function indexDrugs(drugs) {
  const wordsOf = remembered(spaced);
  const joined = (texts) => `|${[...new Set(texts.map(wordsOf))].join('|')}|`;
  const useText = remembered((use) => joined([use.tr, use.en, ...use.others]));
  const usesText = remembered((uses) => uses.map(useText).join(''));
  const entries = drugs.map((drug) => {
    // "aferin" finds A-Ferin.
    const titles = joined([drug.title.tr, drug.title.en, drug.title.tr.replace(/[-.]/g, '')]);
    return {
      drug,
      titles,
      names: titles + joined([drug.name.tr, drug.name.en]),
      ingredient: joined([drug.ingredient.tr, drug.ingredient.en, drug.ingredientAlias ?? '']),
      mainUse: drug.uses.length ? useText(drug.uses[0]) : '',
      uses: usesText(drug.uses),
    };
  });

  let last = { phrase: '', found: entries };
  function search(typed) {
    if (!typed.trim()) return drugs;
    const phrase = spaced(typed).trimEnd();
    if (!phrase) return [];
    const words = phrase.match(/ \S+/g).slice(0, MOST_WORDS);
    // Typing on can only narrow what the last keystroke found.
    const found = (phrase.startsWith(last.phrase) ? last.found : entries).filter((entry) =>
      words.every((word) => entry.names.includes(word) || entry.ingredient.includes(word) || entry.uses.includes(word)),
    );
    last = { phrase, found };
    const ranks = [[], [], [], [], [], [], []];
    for (const entry of found) ranks[rankOf(entry, phrase, words)].push(entry.drug);
    return [].concat(...ranks);
  }
  // The first search also pays for flattening the joined texts, which is better done now than under a keystroke.
  search('a');
  return search;
}
