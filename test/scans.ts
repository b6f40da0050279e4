import type { CombinedReading } from '@/lib/api/hand-and-stars';
import type { FinishedScan, PalmLine, ScanSummary } from '@/lib/api/scans';
import { createRange } from '@/lib/collections';
import { ASHA } from './people';

const createText = (en: string) => ({ en, hi: `हिंदी: ${en}` });

const HEART_LINE: PalmLine = {
  type: 'heart',
  found: true,
  points: [
    [0.7, 0.55],
    [0.5, 0.45],
  ],
  traits: {
    length: { level: 'long', value: 0.9 },
    depth: { level: 'faint', value: 0.1 },
    curvature: { level: 'gentle', value: 0.5 },
    startRegion: 'mercury',
    endRegion: 'jupiter',
    headLifeJunction: null,
  },
};

/** A scan with one found line, one missing line and one mount. */
export const SCAN: FinishedScan = {
  id: 'scan-1',
  personId: ASHA.id,
  hand: 'left',
  photoKept: false,
  status: 'done',
  failureCause: null,
  createdAt: '2027-01-08T20:00:00Z',
  result: {
    analysis: {
      photoSize: { width: 960, height: 1280 },
      landmarks: createRange(21).map((index) => [0.2 + index / 35, 0.85 - (index % 4) / 6]),
      lines: [HEART_LINE, { type: 'fate', found: false, points: [], traits: null }],
      handShape: {
        element: 'air',
        palm: 'square',
        fingers: 'long',
        palmLengthRatio: 1.1,
        fingerLengthRatio: 0.9,
      },
      mounts: [
        {
          planet: 'jupiter',
          position: [0.4, 0.4],
          prominence: 0.8,
          evidence: { area: null, fingerLength: null, reachingLines: ['heart'] },
        },
      ],
      quality: 0.9,
    },
    reading: {
      lines: [
        { type: 'heart', sentences: [createText('Heart reading')] },
        { type: 'fate', sentences: [createText('Fate reading')] },
      ],
      handShape: createText('Shape reading'),
      mounts: [
        {
          planet: 'jupiter',
          level: 'high',
          evidence: createText('Broad mount'),
          text: createText('Mount reading'),
        },
      ],
    },
  },
};

export const SCAN_SUMMARY: ScanSummary = { ...SCAN, foundLines: ['heart'] };

export const COMBINED_READING: CombinedReading = {
  palmScanId: SCAN.id,
  personId: ASHA.id,
  birthDetailsVersion: 1,
  verdict: 'differ',
  createdAt: SCAN.createdAt,
  rows: [
    {
      planet: 'jupiter',
      verdict: 'differ',
      confidence: 71,
      hand: { level: 'high', evidence: createText('Broad mount') },
      chart: { level: 'low', evidence: createText('In Capricorn') },
      basis: {
        text: createText('Comparison'),
        sources: [{ type: 'palmMount', scanId: SCAN.id, planet: 'jupiter' }],
      },
    },
  ],
};
