// Lifts a dialog above the screens. It is no native modal, which iOS may refuse while another is closing.
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

export function DialogLayer({ children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return <Portal>{children}</Portal>;
}
