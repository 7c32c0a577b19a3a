// An account's medications and dose logs on this device: a value in the account store for each page of the journal.
// A record that the server has not confirmed carries `unsent`, so a change and its place in the queue are one write.
import { changedPages, keyOf, MEDICATIONS_PAGE, pageOf, readJournal, stamped } from '#rules/medications/journal.js';
import { createStore } from '../utils/store';
import { accountStore } from './accountStore';

const PAGE = 'journal.';
const journals = new WeakMap();

/** Logs are stored as short rows under their medication, a fifth of their size as records. Android allows 6 MB in all. */
function pack(name, page) {
  if (name === MEDICATIONS_PAGE) return page;
  const rows = {};
  for (const { medicationId, scheduledAt, state, updatedAt, unsent } of Object.values(page)) {
    (rows[medicationId] ??= []).push([scheduledAt.slice(name.length), state, updatedAt, ...(unsent ? [true] : [])]);
  }
  return rows;
}

function unpack(name, stored) {
  if (!stored || name === MEDICATIONS_PAGE) return stored ?? {};
  const logs = Object.entries(stored).flatMap(([medicationId, rows]) =>
    rows.map(([rest, state, updatedAt, unsent]) => ({
      medicationId,
      scheduledAt: name + rest,
      state,
      updatedAt,
      unsent,
    })),
  );
  return Object.fromEntries(logs.map((log) => [keyOf(log), log]));
}

function createJournal(store) {
  let pages = {};
  let loading;
  /** `{ ready, medications, logsOn, hideNames }`, and `error` if the store cannot be read. */
  const state = createStore({ ready: false, ...readJournal(pages) });
  const publish = (changes) => state.set({ ...state.get(), ...readJournal(pages), ...changes });

  async function read() {
    const names = (await store.names(PAGE)).map((name) => name.slice(PAGE.length));
    const stored = await Promise.all(names.map((name) => store.get(PAGE + name)));
    pages = Object.fromEntries(names.map((name, index) => [name, unpack(name, stored[index])]));
    journal.revision = (await store.get('journalRevision')) ?? 0;
    publish({ ready: true, error: null, hideNames: Boolean(await store.get('hideDrugNames')) });
  }

  function load() {
    loading ??= read().catch((error) => {
      loading = null;
      publish({ error });
      throw error;
    });
    return loading;
  }

  /** Starts from what is stored, not from memory, since another browser tab may have written to it. */
  async function rewrite(records, change) {
    await load();
    const byPage = {};
    for (const record of records) (byPage[pageOf(record)] ??= []).push(record);
    for (const [name, own] of Object.entries(byPage)) {
      const stored = await store.update(PAGE + name, (held) => {
        const page = unpack(name, held);
        return pack(name, change({ [name]: page }, own)[name] ?? page);
      });
      pages = { ...pages, [name]: unpack(name, stored) };
    }
    if (records.length) publish();
  }

  function withoutMarks(held, sent) {
    const [[name, page]] = Object.entries(held);
    const next = { ...page };
    for (const record of sent) {
      if (next[keyOf(record)]?.updatedAt === record.updatedAt)
        next[keyOf(record)] = { ...next[keyOf(record)], unsent: undefined };
    }
    return { [name]: next };
  }

  const journal = {
    state,
    load,
    revision: 0,
    save: (record) =>
      rewrite([record], (held) => changedPages(held, [stamped(held, { ...record, unsent: true }, Date.now())])),
    unsent: () => Object.values(pages).flatMap((page) => Object.values(page).filter((record) => record.unsent)),

    /** Takes the server's answer to `sent`. The revision is stored last, so an interruption only repeats work. */
    async absorb(sent, { revision, medications, doseLogs }) {
      await rewrite([...medications, ...doseLogs], changedPages);
      await rewrite(sent, withoutMarks);
      if (revision !== journal.revision) await store.set('journalRevision', revision);
      journal.revision = revision;
    },

    async hideNames(hidden) {
      await store.set('hideDrugNames', hidden);
      publish({ hideNames: hidden });
    },
  };
  return journal;
}

export function medicationJournal(accountId) {
  const store = accountStore(accountId);
  if (!journals.has(store)) journals.set(store, createJournal(store));
  return journals.get(store);
}
