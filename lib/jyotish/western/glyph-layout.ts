import { normalizeDegrees } from '../../astronomy/angles';
import { getItem } from '../../collections';

/** Neighbouring glyphs that are drawn evenly spaced around their mean longitude. */
interface Cluster {
  members: { index: number; longitude: number }[];
  firstAngle: number;
  lastAngle: number;
}

function createCluster(members: Cluster['members'], minSeparation: number): Cluster {
  const mean = members.reduce((sum, { longitude }) => sum + longitude, 0) / members.length;
  const halfWidth = ((members.length - 1) * minSeparation) / 2;
  return { members, firstAngle: mean - halfWidth, lastAngle: mean + halfWidth };
}

/** Merges neighbours until no cluster is too close to the next one round the circle. */
function mergeClusters(clusters: Cluster[], minSeparation: number): Cluster[] {
  if (clusters.length < 2) return clusters;
  const turnedFirst = createCluster(
    getItem(clusters, 0).members.map(({ index, longitude }) => ({
      index,
      longitude: longitude + 360,
    })),
    minSeparation,
  );
  for (const [index, cluster] of clusters.entries()) {
    const next = clusters[index + 1] ?? turnedFirst;
    if (next.firstAngle - cluster.lastAngle >= minSeparation) continue;
    const merged = createCluster([...cluster.members, ...next.members], minSeparation);
    const before = clusters.slice(next === turnedFirst ? 1 : 0, index);
    return mergeClusters([...before, merged, ...clusters.slice(index + 2)], minSeparation);
  }
  return clusters;
}

/**
 * Returns the angle at which to draw each of `longitudes`, so that neighbours are at least
 * `minSeparation` degrees apart and keep their order. The glyphs must fit on the circle.
 */
export function spreadGlyphAngles(longitudes: readonly number[], minSeparation: number): number[] {
  const singles = longitudes
    .map((longitude, index) => ({ index, longitude }))
    .sort((first, second) => first.longitude - second.longitude)
    .map((member) => createCluster([member], minSeparation));
  const angles = [...longitudes];
  for (const { members, firstAngle } of mergeClusters(singles, minSeparation)) {
    members.forEach(({ index }, position) => {
      angles[index] = normalizeDegrees(firstAngle + position * minSeparation);
    });
  }
  return angles;
}
