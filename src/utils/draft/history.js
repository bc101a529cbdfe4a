// Undo and redo. Edits that share a `gesture` name, such as one drag, make one step.
import isEqual from 'lodash/isEqual.js';

export const newHistory = (present) => ({ past: null, present, future: null, gesture: null });

// `past` and `future` are linked lists of `{ draft, rest }`.
const push = (draft, rest) => ({ draft, rest });

/** Each edit of a gesture starts from the draft that the gesture found, so rounding never adds up. */
function edit(history, { change, gesture = null }) {
  const start = gesture !== null && gesture === history.gesture?.name ? history.gesture.start : history;
  const present = change(start.present);
  const open = gesture === null ? null : { name: gesture, start: { ...start, gesture: null } };
  if (isEqual(present, start.present)) return { ...start, gesture: open };
  return { past: push(start.present, start.past), present, future: null, gesture: open };
}

export function historyReducer(history, action) {
  const { past, present, future } = history;
  switch (action.type) {
    case 'edit':
      return edit(history, action);
    case 'settle':
      return history.gesture?.name === action.gesture ? { ...history, gesture: null } : history;
    case 'undo':
      return past ? { past: past.rest, present: past.draft, future: push(present, future), gesture: null } : history;
    case 'redo':
      return future
        ? { past: push(present, past), present: future.draft, future: future.rest, gesture: null }
        : history;
    default:
      throw new RangeError(`Not a history action: ${action.type}`);
  }
}
