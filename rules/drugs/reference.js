// The drug reference as records. Building it takes a moment, so app and server import this module only when asked.
import { compareTurkish, fold } from '../text.js';
import imported from './imported.js';
import { indexDrugs } from './search.js';
import diseaseText from './table/diseases.js';
import { FORMS } from './table/forms.js';
import { TABLE } from './table/index.js';

// Ids of the table lie below this number, and an imported product's is this plus its barcode.
const IMPORTED_IDS = 1e12;

const linesOf = (text) => text.split('\n').filter(Boolean);
const cellsOf = (line) => line.split('|').map((cell) => cell.trim());
const inBoth = (write) => ({ tr: write('tr'), en: write('en') });
const capital = (text, language) =>
  (language === 'tr' ? text.replace(/^i/, 'İ') : text).replace(/^./, (first) => first.toUpperCase());

function idOf(key) {
  let id = 0;
  for (let i = 0; i < key.length; i += 1) id = (id * 8191 + key.charCodeAt(i)) % 999_999_999_989;
  return id;
}

export const DISEASES = new Map(
  linesOf(diseaseText)
    .map(cellsOf)
    .map(([key, tr, en, others]) => [key, { tr, en, others: others?.split(', ') ?? [] }]),
);

/** The table's entries: { atc, ingredient, uses, lines }. */
export function readTable(text = TABLE) {
  const entries = [];
  for (const line of linesOf(text)) {
    if (line.startsWith(' ')) {
      const [form, strengths, brands] = cellsOf(line);
      entries.at(-1).lines.push({ form, strengths: strengths.split('; '), brands: brands ? brands.split(', ') : [] });
    } else {
      const [atc, tr, en, keys] = cellsOf(line);
      const ingredient = inBoth((language) => capital({ tr, en }[language], language));
      entries.push({ atc, ingredient, uses: keys.split(' ').map((key) => DISEASES.get(key)), lines: [] });
    }
  }
  return entries;
}

/** Each brand in each form and strength, and the ingredient under its own name wherever a strength is known. */
function tableDrugs(entries) {
  const drugs = new Map();
  for (const { atc, ingredient, uses, lines } of entries) {
    const add = (title, form, strength, brand) => {
      const id = idOf(`${fold(title.tr)}|${form}|${strength}`);
      const name = inBoth((language) => [title[language], strength, FORMS[form][language]].filter(Boolean).join(' '));
      // One ingredient can be sold for different uses under different brands. Under its own name it has them all.
      const earlier = drugs.get(id);
      const allUses = earlier ? [...new Set([...earlier.uses, ...uses])] : uses;
      drugs.set(id, { id, atc, title, name, brand, ingredient, form: FORMS[form], uses: allUses });
    };
    for (const { form, strengths, brands } of lines) {
      for (const strength of strengths) {
        if (strength) add(ingredient, form, strength, null);
        for (const brand of brands) add({ tr: brand, en: brand }, form, strength, brand);
      }
    }
  }
  return [...drugs.values()].sort((a, b) => compareTurkish(a.title.tr, b.title.tr));
}

/** Where the table has several entries for a code, a product gets only what they all agree on. */
function importedDrugs(products, entries) {
  const byCode = new Map();
  for (const entry of entries) byCode.set(entry.atc, [...(byCode.get(entry.atc) ?? []), entry]);
  const forms = Object.values(FORMS)
    .map((form) => ({ form, words: fold(form.tr) }))
    .sort((a, b) => b.words.length - a.words.length);
  return products.map(([barcode, text, atc, listedIngredient]) => {
    // A shorter code names a class of drugs, not an ingredient.
    const [first, ...others] = (atc.length === 7 && byCode.get(atc)) || [];
    const agreed = first && others.every((entry) => entry.ingredient.tr === first.ingredient.tr);
    const name = { tr: text, en: text };
    const folded = fold(text);
    return {
      id: IMPORTED_IDS + barcode,
      atc,
      title: name,
      name,
      imported: true,
      ingredient: agreed && !listedIngredient ? first.ingredient : { tr: listedIngredient, en: listedIngredient },
      ingredientAlias: agreed ? first.ingredient.tr : '',
      form: forms.find(({ words }) => folded.includes(` ${words}`))?.form ?? { tr: '', en: '' },
      uses: first?.uses.filter((use) => others.every((entry) => entry.uses.includes(use))) ?? [],
    };
  });
}

/** { drugs, byId, search } for the table and a list of imported products. */
export function buildReference(products = imported, table = TABLE) {
  const entries = readTable(table);
  const drugs = [...tableDrugs(entries), ...importedDrugs(products, entries)];
  return { drugs, byId: new Map(drugs.map((drug) => [drug.id, drug])), search: indexDrugs(drugs) };
}
