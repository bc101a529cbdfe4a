// How swatches share a width.

/** As few rows as tiles of `minWidth` allow, filled evenly. */
export function columnsFor(count, width, minWidth) {
  const most = Math.max(1, Math.floor(width / minWidth));
  return Math.ceil(count / Math.ceil(count / most));
}
