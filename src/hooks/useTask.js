// Runs one piece of work at a time, so that a double tap acts once, and reports a failure.
import { useCallback, useRef, useState } from 'react';
import { MESSAGES } from '../constants/messages';
import { useToast } from '../contexts/ToastContext';
import { messageOf } from '../utils/refusal';

// Work can finish between the two taps of a double tap.
const DOUBLE_TAP_MS = 400;

/** `busy` is the `name` of the running work, or null. A failure goes to `onFailure`, or else to a toast. */
export function useTask(onFailure) {
  const toast = useToast();
  const report = onFailure ?? toast;
  const last = useRef({ isRunning: false });
  const [busy, setBusy] = useState(null);

  const run = useCallback(
    async (work, { name = 'task', failure = MESSAGES.saveFailed, once = false } = {}) => {
      const previous = last.current;
      const isRepeat = once && previous.name === name && Date.now() - previous.succeededAt < DOUBLE_TAP_MS;
      if (previous.isRunning || isRepeat) return;
      last.current = { isRunning: true };
      setBusy(name);
      try {
        await work();
        last.current = { name, succeededAt: Date.now() };
      } catch (error) {
        last.current = {};
        report(messageOf(error, failure));
      }
      setBusy(null);
    },
    [report],
  );

  return { run, busy };
}
