// One palette or kit by its id.
import { useState } from 'react';
import { useCollection } from '../contexts/DataContext';

/** A deleted record stays as it last was, so that its screen does not go blank as it closes. */
export function useRecord(key, id) {
  const record = useCollection(key).data.find((candidate) => candidate.id === id);
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last;
}
