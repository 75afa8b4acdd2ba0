import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage } from "@/libs/storage";

// Readable while the phone is locked, so that a sync in progress can finish, and never restored to another phone.
const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, ".", "-" and "_". */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
};

/** One file per key. The system may empty the cache directory, so the files are documents. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = new File(Paths.document, key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    new File(Paths.document, key).write(value);
  },
  async removeItem(key) {
    const file = new File(Paths.document, key);
    if (file.exists) file.delete();
  },
};
