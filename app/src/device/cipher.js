import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { bytesOf } from '../utils/base64';
import { secureStorage } from './secureStorage';

const keyName = (accountId) => `key.${accountId}`;

async function keyOf(accountId) {
  const stored = await secureStorage.get(keyName(accountId));
  if (stored) return AESEncryptionKey.import(stored, 'base64');
  const key = await AESEncryptionKey.generate();
  await secureStorage.set(keyName(accountId), await key.encoded('base64'));
  return key;
}

/** AES-GCM under one account's key. `seal` turns bytes into base64 and `unseal` turns them back. */
export async function openCipher(accountId) {
  const key = await keyOf(accountId);
  return {
    seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined('base64'),
    unseal: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(bytesOf(sealed)), key),
  };
}

export const destroyCipher = (accountId) => secureStorage.remove(keyName(accountId));
