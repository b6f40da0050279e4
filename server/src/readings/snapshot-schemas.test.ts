import { describe, expect, it } from 'vitest';

import { createSeededCharts } from '../../test/seeded-charts.js';
import { ChartSnapshotSchema } from './snapshot-schemas.js';

const snapshots = createSeededCharts(20).map(({ snapshot }) => snapshot);

describe('ChartSnapshotSchema', () => {
  it('keeps a snapshot under a tenth of the 256 KB body limit', () => {
    const sizes = snapshots.map((snapshot) => JSON.stringify(snapshot).length);
    expect(Math.max(...sizes)).toBeLessThan(25_600);
  });

  it('refuses an unknown version', () => {
    expect(ChartSnapshotSchema.safeParse({ ...snapshots[0], version: 2 }).success).toBe(false);
  });

  it('refuses dashas without an ascendant', () => {
    expect(ChartSnapshotSchema.safeParse({ ...snapshots[0], ascendant: null }).success).toBe(false);
  });
});
