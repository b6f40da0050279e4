import { describe, expect, it } from 'vitest';

import { buildLandmarks } from '../../test/hand-landmarks.js';
import { resamplePolyline } from './geometry.js';
import { assessMount } from './mounts.js';

const landmarks = buildLandmarks();

function createLine(start, end) {
  return { points: resamplePolyline([start, end], 6), contrast: 5 };
}

describe('assessMount', () => {
  it('measures Mars as the strip between the heart and head lines', () => {
    const lines = {
      heart: createLine([330, 150], [180, 150]),
      head: createLine([90, 200], [280, 200]),
    };
    // 60 x 50 pixels of a palm that is 250 pixels wide.
    expect(assessMount('mars', landmarks, lines).evidence.area.ratio).toBeCloseTo(0.048);
  });

  it('rates Venus higher when the life line sweeps wider', () => {
    const assessVenus = (x) =>
      assessMount('venus', landmarks, { life: createLine([x, 150], [x, 330]) });
    expect(assessVenus(200).prominence).toBeGreaterThan(assessVenus(165).prominence);
  });

  it('rates Jupiter higher when the index finger is longer', () => {
    const assessJupiter = (length) =>
      assessMount('jupiter', buildLandmarks({ fingerLengths: [length, 200, 180, 140] }), {});
    expect(assessJupiter(165).evidence.fingerLength.level).toBe('low');
    expect(assessJupiter(200).prominence).toBeGreaterThan(assessJupiter(165).prominence);
  });

  it('credits Saturn with a fate line that ends on it', () => {
    const mount = assessMount('saturn', landmarks, { fate: createLine([210, 330], [198, 100]) });
    expect(mount.evidence.reachingLines).toEqual(['fate']);
    expect(mount.prominence).toBeGreaterThan(assessMount('saturn', landmarks, {}).prominence);
  });

  it('is neutral and cites nothing when nothing could be measured', () => {
    expect(assessMount('moon', landmarks, {})).toEqual({
      prominence: 0.5,
      evidence: { area: null, fingerLength: null, reachingLines: [] },
    });
  });
});
