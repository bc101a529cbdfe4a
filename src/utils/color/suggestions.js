// For each pair that misses AA, the smallest change of HSL lightness that mends it.
import { AA, luminanceOf, ratioOf } from './contrast.js';
import { hexToHsl, hslToHex } from './hsl.js';
import { isDistinct, isReadable, pointsFor, profileOf, scoreProfiles } from './score.js';

const PRECISION = 0.002;

/** The nearest passing hex on the way to black (`end` 0) or white (`end` 100), or null. */
function nearestPassing({ h, s, l }, end, against) {
  const passes = (luminance) => ratioOf(luminance, against) >= AA && luminance > against === end > 0;
  if (!passes(end / 100)) return null;
  let failing = l;
  let passing = end;
  while (Math.abs(passing - failing) > PRECISION) {
    const middle = (passing + failing) / 2;
    if (passes(luminanceOf(hslToHex({ h, s, l: middle })))) passing = middle;
    else failing = middle;
  }
  return { hex: hslToHex({ h, s, l: passing }), change: passing - l };
}

function smallestMove(pair, profiles, locked) {
  let best = null;
  for (const [index, against] of [pair, [pair[1], pair[0]]]) {
    if (locked[index]) continue;
    const hsl = hexToHsl(profiles[index].hex);
    for (const end of [0, 100]) {
      const move = nearestPassing(hsl, end, profiles[against].luminance);
      if (move && (!best || Math.abs(move.change) < Math.abs(best.change))) best = { ...move, index, against };
    }
  }
  return best;
}

function withEffect(move, profiles, distinctPairs, totals) {
  const before = profiles[move.index];
  const after = profileOf(move.hex);
  const ratiosWith = (other) => ({
    before: ratioOf(before.luminance, other.luminance),
    after: ratioOf(after.luminance, other.luminance),
  });
  const breaks = [];
  let { readable, distinct } = totals;
  profiles.forEach((other, index) => {
    if (index === move.index) return;
    const gained = isReadable(after, other) - isReadable(before, other);
    if (gained < 0) breaks.push({ index, ...ratiosWith(other) });
    readable += gained;
    distinct += isDistinct(after, other) - distinctPairs[move.index][index];
  });
  const points = pointsFor(readable, distinct, totals.pairs);
  return { ...move, ...ratiosWith(profiles[move.against]), breaks, points, score: Math.round(points) };
}

/**
 * Each suggestion moves color `index` to `hex`, which takes its ratio with color `against` from
 * `before` to `after`. `breaks` lists the pairs that would stop passing. The best `score` is first.
 */
export function suggestionsFor(hexes, locked = []) {
  const profiles = hexes.map(profileOf);
  const totals = scoreProfiles(profiles);
  const distinctPairs = profiles.map((one) => profiles.map((other) => isDistinct(one, other)));
  const suggestions = [];
  for (let first = 0; first < profiles.length; first++) {
    for (let second = first + 1; second < profiles.length; second++) {
      const move = !isReadable(profiles[first], profiles[second]) && smallestMove([first, second], profiles, locked);
      if (move) suggestions.push(withEffect(move, profiles, distinctPairs, totals));
    }
  }
  return suggestions.sort((one, other) => other.points - one.points || Math.abs(one.change) - Math.abs(other.change));
}
