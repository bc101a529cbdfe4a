// A gesture that is built once, and always calls the newest handlers.
import { useLayoutEffect, useState } from 'react';

/** `build(handlers)` makes the gesture, whose callbacks read `handlers` when they run. */
export function useDrag(build, handlers) {
  const [{ gesture, newest }] = useState(() => {
    const box = {};
    return { gesture: build(box), newest: box };
  });
  useLayoutEffect(() => {
    Object.assign(newest, handlers);
  });
  return gesture;
}
