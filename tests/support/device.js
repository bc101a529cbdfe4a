// A device's storage in memory, whose reads and writes can be made to fail.
import { createStore } from '../../src/services/storage/store';
import { storedText } from './records';

export function createDevice(collections = {}) {
  const values = new Map(
    Object.entries(collections).map(([key, data]) => [key, typeof data === 'string' ? data : storedText(data)]),
  );
  const logos = new Map();
  let serial = 0;

  const failable = (operation, work) => async (key, value) => {
    if (device.fails(operation, key)) throw new Error(`${operation} failed`);
    return work(key, value);
  };

  const device = {
    values,
    logos,
    fails: () => false,
    stored: (key) => JSON.parse(values.get(key) ?? storedText([])).data,

    /** Starts the app afresh. `screen` holds what it was last told of each collection. */
    async launch() {
      const screen = {};
      const store = createStore({
        storage: {
          getItem: failable('read', (key) => values.get(key) ?? null),
          setItem: failable('write', (key, text) => values.set(key, text)),
        },
        logoFiles: {
          list: failable('list', () => [...logos.keys()]),
          write: failable('logo', (name, base64) => logos.set(name, base64)),
          remove: failable('unlink', (name) => logos.delete(name)),
        },
        exclusively: (_key, task) => task(),
        onChange: (key, change) => Object.assign(screen, { [key]: change }),
        now: () => new Date(Date.UTC(2027, 0, 1, 0, 0, ++serial)),
        newId: () => `id-${++serial}`,
      });
      await store.load();
      return { store, screen };
    },
  };
  return device;
}
