// The part of expo-crypto that the app uses, over Node's own AES-GCM.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const keyFrom = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyFrom(randomBytes(32)),
  import: async (text, encoding) => keyFrom(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => Buffer.from(bytes) };

export async function aesEncryptAsync(bytes, key) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  const sealed = Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => sealed.toString(encoding) };
}

export async function aesDecryptAsync(sealed, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(-16));
  return new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
}
