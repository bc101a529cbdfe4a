// One stored collection: a versioned JSON value under one key, written whole and one write at a time.
import { MAX_COLLECTION_BYTES } from '../../constants/limits';
import { Refusal } from '../../utils/refusal';

const FORMAT_VERSION = 1;
const DAMAGED = 'could not be opened, because the stored data is damaged';

const isTooLarge = (text) =>
  text.length * 3 > MAX_COLLECTION_BYTES && new TextEncoder().encode(text).length > MAX_COLLECTION_BYTES;

export function createCollection({ key, label, empty, isValid }, { storage, exclusively, onChange }) {
  const unreadable = (what) => new Refusal(`Your ${label} ${what}. Nothing was changed or erased.`);
  let known = { text: null, data: empty };
  let queue = Promise.resolve();

  function decode(text) {
    if (text === null) return empty;
    let stored;
    try {
      stored = JSON.parse(text);
    } catch {
      throw unreadable(DAMAGED);
    }
    if (stored?.version > FORMAT_VERSION)
      throw unreadable('were saved by a newer version of the app. Update it to open them');
    if (stored?.version !== FORMAT_VERSION || !isValid(stored.data)) {
      throw unreadable(DAMAGED);
    }
    return stored.data;
  }

  async function read() {
    const text = await storage.getItem(key).catch(() => {
      throw unreadable('could not be read from storage');
    });
    if (text !== known.text) known = { text, data: decode(text) };
    onChange(key, { data: known.data });
    return known.data;
  }

  async function write(data, mayExceedLimit) {
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    if (!mayExceedLimit && isTooLarge(text)) {
      throw new Refusal(`Your ${label} would pass the 1.9 MB storage limit. Delete some, or shorten names and tags.`);
    }
    await storage.setItem(key, text);
    known = { text, data };
    onChange(key, { data });
  }

  function inTurn(task) {
    const result = queue.then(() => exclusively(key, task));
    // The caller gets the failure; the queue only has to keep moving.
    queue = result.catch(() => {});
    return result;
  }

  return {
    /** Resolves with the data, or with null after reporting why it cannot be read. */
    load: () =>
      inTurn(read).catch((error) => {
        onChange(key, { problem: error.message });
        return null;
      }),

    /** Reads afresh, since another tab may have written, and stores what `change` returns. */
    update: (change, { mayExceedLimit = false } = {}) =>
      inTurn(async () => {
        const before = await read();
        const after = await change(before);
        if (after !== before) await write(after, mayExceedLimit);
        return after;
      }),
  };
}
