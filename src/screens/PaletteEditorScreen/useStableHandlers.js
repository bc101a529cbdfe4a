// Gives handlers that never change identity and always run their newest version, so that gestures are
// built once and memoized parts sit a drag out.
import mapValues from 'lodash/mapValues';
import { useLayoutEffect, useState } from 'react';

export function useStableHandlers(handlers) {
  const [{ newest, stable }] = useState(() => {
    const box = { ...handlers };
    return {
      newest: box,
      stable: mapValues(
        handlers,
        (_, name) =>
          (...args) =>
            box[name](...args),
      ),
    };
  });
  useLayoutEffect(() => {
    Object.assign(newest, handlers);
  });
  return stable;
}

/** `build(handlers)` makes the gesture. */
export function useDrag(build, handlers) {
  const stable = useStableHandlers(handlers);
  return useState(() => build(stable))[0];
}
