// The key cannot be exported: IndexedDB holds the CryptoKey object, and scripts never see its bytes.
import { base64Of, bytesOf } from '../utils/base64';

const IV_BYTES = 12;

/** Runs `work` in one transaction, so that two tabs cannot each store a key of their own. */
function withKeys(work) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('yanimda');
    opening.onupgradeneeded = () => opening.result.createObjectStore('keys');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('keys', 'readwrite');
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
      work(transaction.objectStore('keys'));
      opening.result.close();
    };
  });
}

async function keyOf(accountId) {
  let key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  await withKeys((keys) => {
    keys.get(accountId).onsuccess = ({ target }) => {
      if (target.result) key = target.result;
      else keys.put(key, accountId);
    };
  });
  return key;
}

export async function openCipher(accountId) {
  const key = await keyOf(accountId);
  return {
    async seal(bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      return base64Of([...iv, ...new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes))]);
    },
    unseal(sealed) {
      const bytes = bytesOf(sealed);
      return crypto.subtle.decrypt({ name: 'AES-GCM', iv: bytes.slice(0, IV_BYTES) }, key, bytes.slice(IV_BYTES));
    },
  };
}

export const destroyCipher = (accountId) => withKeys((keys) => keys.delete(accountId));
