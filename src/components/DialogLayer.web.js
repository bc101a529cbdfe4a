// Lifts a dialog above the screens, holds the keyboard's focus in it, and closes it on Escape.
import { Modal } from 'react-native';

export function DialogLayer({ title, onClose, children }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
