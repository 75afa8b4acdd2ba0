import { del, get, set } from "idb-keyval";
import type { KeyValueStorage } from "@/libs/storage";

export const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

/** IndexedDB, because 10,000 assets exceed the quota of localStorage. */
export const cacheStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
