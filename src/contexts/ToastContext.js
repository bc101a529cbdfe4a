// The toast on show, and the action that shows one.
import { createContext, use, useReducer } from 'react';

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

// The serial number lets the same words show twice in a row.
const toastReducer = (toast, message) => ({ message, serial: toast.serial + 1 });

export function ToastProvider({ children }) {
  const [toast, show] = useReducer(toastReducer, { message: null, serial: 0 });
  return (
    <ShowToastContext value={show}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export const useCurrentToast = () => use(ToastContext);

/** Gives a function that shows a message, or with null hides the toast. */
export const useToast = () => use(ShowToastContext);
