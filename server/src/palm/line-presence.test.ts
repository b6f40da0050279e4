import { describe, expect, it } from 'vitest';

import { isMajorLinePresent } from './line-presence.js';

const faintLine = { score: 9, coreResponses: [2, 2, 2, 2], otherContrasts: [3, 3] };

describe('isMajorLinePresent', () => {
  it('accepts a faint, unbroken line on a palm of faint lines', () => {
    expect(isMajorLinePresent('life', faintLine)).toBe(true);
  });

  it('rejects the same line on a palm of deep lines', () => {
    expect(isMajorLinePresent('life', { ...faintLine, otherContrasts: [12, 12] })).toBe(false);
  });

  it('rejects the same line when it crosses blank skin', () => {
    const brokenLine = { ...faintLine, coreResponses: [0, 0, 4, 4] };
    expect(isMajorLinePresent('life', brokenLine)).toBe(false);
  });
});
