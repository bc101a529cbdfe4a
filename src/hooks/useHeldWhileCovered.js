// Keeps a value as it was while another screen covers this one, so that a hidden list does no work.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

export function useHeldWhileCovered(value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
