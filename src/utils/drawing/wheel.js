// The hue disc, and the geometry that it shares with the handles.
import { wrapDegrees } from '../color/hexagon.js';
import { hsbToHex } from '../color/hsb.js';
import { WHEELS } from '../color/wheels.js';

const RADIANS = Math.PI / 180;
const SPOKES = 72;
const RINGS = [0, 8, 20, 35, 50, 62, 74, 84, 92, 97, 100, 106];

/** The point, measured from the center, of an angle clockwise from 12 o'clock and a saturation. */
export const pointOf = ({ angle, saturation }, radius) => ({
  x: (radius * saturation * Math.sin(angle * RADIANS)) / 100,
  y: (-radius * saturation * Math.cos(angle * RADIANS)) / 100,
});

export const placeOf = ({ x, y }, radius) => ({
  angle: wrapDegrees(Math.atan2(x, -y) / RADIANS),
  saturation: (100 * Math.hypot(x, y)) / radius,
});

/** A mesh whose every corner sits where a handle of that color would. The last ring overshoots, and is clipped. */
export function discOf(wheel, radius) {
  const points = [];
  const colors = [];
  const triangles = [];
  RINGS.forEach((saturation, ring) => {
    for (let spoke = 0; spoke < SPOKES; spoke++) {
      const hsb = { h: (spoke * 360) / SPOKES, s: Math.min(saturation, 100), b: 100 };
      const { x, y } = pointOf({ angle: WHEELS[wheel].angleOf(hsb), saturation }, radius);
      points.push({ x: radius + x, y: radius + y });
      colors.push(hsbToHex(hsb));
      const here = ring * SPOKES + spoke;
      const next = ring * SPOKES + ((spoke + 1) % SPOKES);
      if (ring) triangles.push(here, next, here - SPOKES, next, next - SPOKES, here - SPOKES);
    }
  });
  const size = 2 * radius;
  return {
    width: size,
    height: size,
    shapes: [{ kind: 'mesh', box: [0, 0, size, size], radius, points, colors, triangles }],
  };
}
