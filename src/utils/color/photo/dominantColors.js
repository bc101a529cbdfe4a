// The main colors of an image, each with its share of the visible pixels.
import { rgbToHex } from '../hex.js';
import { bytesToLab } from '../lab.js';
import { binnedColors, exactColors, flatColors, sampledColors } from './histogram.js';
import { kMeans, nearestCenter } from './kmeans.js';

// A cluster that is this much one flat color reports that color, and not its mean.
const FLAT_SHARE = 0.4;

// In an image that is this flat, a small cluster with no flat color is only blended edges.
const GRAPHIC_SHARE = 0.8;
const EDGE_SHARE = 0.015;

const MIN_BINS_A_COLOR = 3;
const MAX_EXACT_COLORS = 256;

const totalOf = (points) => points.reduce((sum, point) => sum + point.weight, 0);

/** Places a color in CIELAB with compressed chroma, where plain distance is close to CIEDE2000. */
function locate({ r, g, b, weight }) {
  const lab = bytesToLab((r + 0.5) | 0, (g + 0.5) | 0, (b + 0.5) | 0);
  const bend = 0.045 * Math.sqrt(lab[1] * lab[1] + lab[2] * lab[2]);
  const squeeze = bend ? (1.35 * Math.log1p(bend)) / bend : 1;
  return { x: lab[0], y: lab[1] * squeeze, z: lab[2] * squeeze, r, g, b, weight };
}

function meanOf({ members, total }) {
  const mean = { r: 0, g: 0, b: 0, weight: total };
  for (const { r, g, b, weight } of members) {
    mean.r += (r * weight) / total;
    mean.g += (g * weight) / total;
    mean.b += (b * weight) / total;
  }
  return mean;
}

/** Bins are too coarse for an image of few, close colors, such as fog. That one is read exactly. */
function pointsFor(pixels, k) {
  const bins = binnedColors(pixels);
  if (bins.length >= MIN_BINS_A_COLOR * k) return bins;
  const exact = exactColors(pixels, MAX_EXACT_COLORS) ?? sampledColors(pixels);
  return exact.length < bins.length ? bins : exact;
}

function clusteredColors(pixels, k) {
  const points = pointsFor(pixels, k);
  const clusters = kMeans(points.map(locate), k);
  const whole = totalOf(points);
  const flats = flatColors(pixels);
  const isGraphic = totalOf(flats) > GRAPHIC_SHARE * whole;

  const heaviest = [];
  for (const flat of flats) {
    const index = nearestCenter(locate(flat), clusters);
    if (flat.weight > (heaviest[index]?.weight ?? 0)) heaviest[index] = flat;
  }
  return clusters.flatMap((cluster, index) => {
    if (heaviest[index]?.weight >= FLAT_SHARE * cluster.total) return { ...heaviest[index], weight: cluster.total };
    return isGraphic && cluster.total < EDGE_SHARE * whole ? [] : meanOf(cluster);
  });
}

/** Up to k `{ hex, weight }`, largest first. The weights sum to 1; a fully transparent image gives none. */
export function dominantColors(rgbaBytes, k) {
  if (rgbaBytes.length % 4) throw new RangeError('Pixels must be RGBA, four bytes each.');
  if (!Number.isInteger(k) || k < 1) throw new RangeError(`Cannot find ${k} colors.`);
  const pixels = new Int32Array(new Uint8Array(rgbaBytes).buffer);
  const colors = exactColors(pixels, k) ?? clusteredColors(pixels, k);
  const whole = totalOf(colors);
  const weights = new Map();
  for (const { r, g, b, weight } of colors) {
    const hex = rgbToHex(r, g, b);
    weights.set(hex, (weights.get(hex) ?? 0) + weight);
  }
  return Array.from(weights, ([hex, weight]) => ({ hex, weight: weight / whole })).sort((a, b) => b.weight - a.weight);
}
