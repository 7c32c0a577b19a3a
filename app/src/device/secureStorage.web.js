// A browser has no keychain, so secrets stay in memory and end with the page.
const secrets = new Map();

export const secureStorage = {
  get: async (key) => secrets.get(key) ?? null,
  set: async (key, text) => void secrets.set(key, text),
  remove: async (key) => void secrets.delete(key),
};
