// Logos, in IndexedDB, where they take no room from the palettes in localStorage.
import { createStore, del, get, keys, set } from 'idb-keyval';

const logos = createStore('logos', 'logos');

export const logoFiles = {
  list: () => keys(logos),
  write: (name, base64) => set(name, base64, logos),
  read: async (name) => (await get(name, logos)) ?? null,
  remove: (name) => del(name, logos),
};
