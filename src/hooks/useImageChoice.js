// Lets the user choose an image, and reads it with `read(uri)`.
import { useCallback, useRef, useState } from 'react';
import { pickImage } from '../services/device/pickImage';
import { messageOf } from '../utils/refusal';

const UNREADABLE = 'That file is not an image that can be read. Choose a JPEG or PNG.';

/** `status` is `idle`, `reading`, `denied` or `failed`. Cancelling changes nothing. */
export function useImageChoice(read, onRead) {
  const [state, setState] = useState({ status: 'idle' });
  const latest = useRef(0);

  const choose = useCallback(async () => {
    try {
      const { status, uri } = await pickImage();
      if (status !== 'picked') return setState({ status: status === 'denied' ? 'denied' : 'idle' });
      const turn = ++latest.current;
      setState({ status: 'reading' });
      const result = await read(uri);
      if (turn !== latest.current) return undefined;
      onRead(result);
      return setState({ status: 'idle' });
    } catch (error) {
      return setState({ status: 'failed', problem: messageOf(error, UNREADABLE) });
    }
  }, [read, onRead]);

  return { ...state, choose };
}
