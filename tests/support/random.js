// Seeded randomness for tests and benchmarks.

/** A linear congruential generator, with the constants of Numerical Recipes. */
export function seededRandom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export const pickFrom = (list, random) => list[Math.floor(random() * list.length)];

export const hexOfNumber = (number) => `#${number.toString(16).padStart(6, '0').toUpperCase()}`;

export const randomHex = (random) => hexOfNumber(Math.floor(random() * 2 ** 24));

export function randomHexes(count, seed) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => randomHex(random));
}
