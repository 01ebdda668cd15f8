import { createHash, webcrypto } from 'node:crypto';

const { subtle } = webcrypto;
const IV_LENGTH = 12;

class EncryptionKey {
  static generate = async () => new EncryptionKey(webcrypto.getRandomValues(Buffer.alloc(32)));
  static import = async (text, encoding) => new EncryptionKey(Buffer.from(text, encoding));

  constructor(bytes) {
    this.encoded = async (encoding) => bytes.toString(encoding);
    this.cryptoKey = subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  }
}

class SealedData {
  static fromCombined(bytes) {
    // AesCryptoModule.kt declares this parameter as a ByteArray.
    if (typeof bytes === 'string') throw new TypeError('Cannot convert a string to ByteArray');
    return new SealedData(Buffer.from(bytes));
  }

  constructor(bytes) {
    this.bytes = bytes;
    this.combined = async (encoding) => bytes.toString(encoding);
  }
}

/** expo-crypto's two native modules, on Node's cryptography. */
export const fakeAesModule = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plaintext, key) {
    const iv = webcrypto.getRandomValues(Buffer.alloc(IV_LENGTH));
    const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, await key.cryptoKey, plaintext);
    return new SealedData(Buffer.concat([iv, Buffer.from(ciphertext)]));
  },
  async decryptAsync({ bytes }, key) {
    const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH) };
    return new Uint8Array(await subtle.decrypt(algorithm, await key.cryptoKey, bytes.subarray(IV_LENGTH)));
  },
};

export const fakeCryptoModule = {
  getRandomValues: (array) => webcrypto.getRandomValues(array),
  digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
};
