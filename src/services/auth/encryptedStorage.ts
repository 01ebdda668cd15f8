import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

const KEY_NAME = 'aplomb.authStorageKey';
const ENCRYPTED_PREFIX = 'aes-gcm:';

/** Neither platform restores this key to another device. Firebase serializes its storage calls, so none races here. */
async function loadOrCreateKey(): Promise<AESEncryptionKey> {
  const storedKey = await SecureStore.getItemAsync(KEY_NAME);
  if (storedKey) return AESEncryptionKey.import(storedKey, 'hex');
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}

async function encrypt(text: string): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await loadOrCreateKey());
  return sealedData.combined('base64');
}

async function decrypt(base64: string): Promise<string> {
  // On Android, `fromCombined` accepts only bytes, although its type allows base64.
  const sealedData = AESSealedData.fromCombined(Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)));
  return new TextDecoder().decode(await aesDecryptAsync(sealedData, await loadOrCreateKey()));
}

/** Encrypts the values in `storage`, which is backed up, so that no backup holds a usable refresh token. */
export function createEncryptedStorage(storage: ReactNativeAsyncStorage): ReactNativeAsyncStorage {
  return {
    async getItem(name) {
      const value = await storage.getItem(name);
      // Format 1 stored plain text. Firebase writes the user back at start-up, which encrypts it.
      if (!value?.startsWith(ENCRYPTED_PREFIX)) return value;
      try {
        return await decrypt(value.slice(ENCRYPTED_PREFIX.length));
      } catch {
        // The value was restored from another device.
        return null;
      }
    },
    setItem: async (name, text) => storage.setItem(name, ENCRYPTED_PREFIX + (await encrypt(text))),
    removeItem: (name) => storage.removeItem(name),
  };
}
