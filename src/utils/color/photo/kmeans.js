// Weighted k-means over points `{ x, y, z, weight }`, seeded by splitting so that it needs no chance.
const ITERATIONS = 10;
const AXES = ['x', 'y', 'z'];

export function nearestCenter({ x, y, z }, centers) {
  let nearest = 0;
  let least = Infinity;
  for (let index = 0, count = centers.length; index < count; index++) {
    const center = centers[index];
    const dx = x - center.x;
    let distance = dx * dx;
    if (distance >= least) continue;
    const dy = y - center.y;
    const dz = z - center.z;
    distance += dy * dy + dz * dz;
    if (distance < least) {
      least = distance;
      nearest = index;
    }
  }
  return nearest;
}

/** A group's mean, its widest axis, and the squared error along that axis. */
function summarize(members) {
  let [total, x, y, z, xx, yy, zz] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0, count = members.length; index < count; index++) {
    const point = members[index];
    const wx = point.weight * point.x;
    const wy = point.weight * point.y;
    const wz = point.weight * point.z;
    total += point.weight;
    x += wx;
    y += wy;
    z += wz;
    xx += wx * point.x;
    yy += wy * point.y;
    zz += wz * point.z;
  }
  const errors = [xx - (x * x) / total, yy - (y * y) / total, zz - (z * z) / total];
  const error = Math.max(...errors);
  return { x: x / total, y: y / total, z: z / total, total, members, error, axis: AXES[errors.indexOf(error)] };
}

function seed(points, k) {
  const groups = [summarize(points)];
  while (groups.length < k) {
    const widest = groups.reduce((one, other) => (other.error > one.error ? other : one));
    const { axis, members } = widest;
    const halves = [[], []];
    for (let index = 0; index < members.length; index++) {
      halves[members[index][axis] > widest[axis] ? 1 : 0].push(members[index]);
    }
    if (!halves[0].length || !halves[1].length) break;
    groups.splice(groups.indexOf(widest), 1, ...halves.map(summarize));
  }
  return groups;
}

/** Up to k clusters `{ x, y, z, total, members }`, none of them empty. */
export function kMeans(points, k) {
  let clusters = seed(points, k);
  for (let iteration = 0; iteration < ITERATIONS; iteration++) {
    const previous = clusters;
    const groups = previous.map(() => []);
    for (let index = 0, count = points.length; index < count; index++) {
      groups[nearestCenter(points[index], previous)].push(points[index]);
    }
    clusters = groups.filter((members) => members.length).map(summarize);
    if (clusters.every((cluster, index) => cluster.x === previous[index].x)) break;
  }
  return clusters;
}
