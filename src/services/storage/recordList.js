// Saving, duplicating and deleting in a limited list of records.
import { MESSAGES } from '../../constants/messages';
import { copyNameOf } from '../../utils/records/names';
import { Refusal } from '../../utils/refusal';

export function createRecordList(collection, { limit, defaults, problemOf, now, newId }) {
  function put(records, fields) {
    const time = now().toISOString();
    const existing = records.find((record) => record.id === fields.id);
    const saved = { ...defaults, createdAt: time, ...existing, ...fields, updatedAt: time };
    const problem = problemOf(saved);
    if (problem) throw new Refusal(problem);
    if (existing) return records.map((record) => (record === existing ? saved : record));
    if (records.length >= limit) throw new Refusal(MESSAGES.limit);
    return [saved, ...records];
  }

  function find(records, id) {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new Refusal('That was deleted in the meantime.');
    return record;
  }

  return {
    /** Saving one id twice makes one record. `prepare` runs in the write's turn, just before it. */
    save: (fields, prepare) =>
      collection.update(async (records) => {
        const next = put(records, fields);
        await prepare?.();
        return next;
      }),

    /** Changes some fields without counting as an edit, so the record keeps its place in the list. */
    mark: (id, fields) =>
      collection.update((records) => {
        const marked = find(records, id);
        return records.map((record) => (record === marked ? { ...record, ...fields } : record));
      }),

    async duplicate(id) {
      const copyId = newId();
      await collection.update((records) => {
        const { createdAt: _createdAt, ...original } = find(records, id);
        return put(records, { ...original, ...defaults, id: copyId, name: copyNameOf(original.name) });
      });
      return copyId;
    },

    remove: (id) =>
      collection.update((records) => records.filter((record) => record.id !== id), { mayExceedLimit: true }),
  };
}
