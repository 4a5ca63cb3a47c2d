import type { KeyValueStore } from '@messenger/client';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';
// Background work needs the key while the screen is locked.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getOrCreateEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, SECURE_STORE_OPTIONS);
  if (storedKey) return storedKey;

  // MMKV accepts a key of at most 32 bytes, which is the Base64 length of 24 bytes.
  const newKey = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, newKey, SECURE_STORE_OPTIONS);
  return newKey;
}

export function createEncryptedStore(): KeyValueStore {
  return createMMKV({
    id: 'messenger',
    encryptionKey: getOrCreateEncryptionKey(),
    encryptionType: 'AES-256',
  });
}
