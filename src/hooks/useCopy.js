// Copies text and says so in a toast.
import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';

/** Gives `copy(text, what)`, which resolves with whether it worked. */
export function useCopy() {
  const toast = useToast();
  return useCallback(
    async (text, what = text) => {
      const copied = await setStringAsync(text).catch(() => false);
      toast(copied ? `Copied ${what}` : 'Could not copy. Try again.');
      return copied;
    },
    [toast],
  );
}
