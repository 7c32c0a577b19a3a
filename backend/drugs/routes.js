import { drugDetail, drugSummary } from '#rules/drugs/describe.js';
import { boundedText, record, wholeNumber } from '#rules/schemas/fields.js';
import { pageQuery, readCursor } from '../core/paging.js';
import { found } from '../core/problem.js';

let loading;
const reference = () =>
  (loading ??= import('#rules/drugs/reference.js').then(({ buildReference }) => buildReference()));

/** Turkish, unless Accept-Language puts English above it. */
function languageOf({ request, reply }) {
  reply.header('vary', 'accept-language');
  const asked = [
    ...(request.headers['accept-language'] ?? '')
      .toLowerCase()
      .matchAll(/(?:^|,) *(tr|en)(?:-[\w-]+)? *(?:; *q=([\d.]+))?(?= *(?:,|$))/g),
  ];
  const ranked = asked
    .map(([, language, weight = 1]) => ({ language, weight: Number(weight) }))
    .sort((a, b) => b.weight - a.weight);
  return ranked[0]?.weight > 0 ? ranked[0].language : 'tr';
}

async function listDrugs({ q = '', cursor, limit }, language) {
  const matches = (await reference()).search(q);
  const start = Math.max(0, readCursor(cursor, 'number')?.[0] ?? 0);
  const end = start + limit;
  return {
    items: matches.slice(start, end).map((drug) => drugSummary(drug, language)),
    nextCursor: end < matches.length ? String(end) : null,
  };
}

export const drugRoutes = [
  {
    method: 'GET',
    path: '/drugs',
    summary: 'Search the drug reference by brand, ingredient or disease',
    query: record({ ...pageQuery.fields, q: boundedText({ max: 200 }) }),
    run: (_, input) => listDrugs(input.query, languageOf(input)),
  },
  {
    method: 'GET',
    path: '/drugs/:id',
    summary: 'A drug, with the uses of its active ingredient',
    params: record({ id: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }).required() }),
    run: async (_, input) => drugDetail(found((await reference()).byId.get(input.params.id)), languageOf(input)),
  },
];
