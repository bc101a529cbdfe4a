// Keeps what is typed in a field exactly as typed, until its value is changed from somewhere else.
import { useState } from 'react';

/** Gives the typed text or null, `type(text, valueAfterwards)`, and `forget()`. */
export function useTypedText(value) {
  const [typed, setTyped] = useState(null);
  if (typed && typed.value !== value) setTyped(null);
  return [typed?.text ?? null, (text, next) => setTyped({ text, value: next }), () => setTyped(null)];
}
