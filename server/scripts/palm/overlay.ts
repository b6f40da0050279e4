import sharp from 'sharp';

import type { PalmAnalysis } from '../../src/palm/analysis-schemas.js';
import { scalePoints } from './line-scoring.js';
import type { LabelledPhoto } from './photo-directory.js';

const LINE_COLORS = { heart: 'red', head: 'cyan', life: 'lime', fate: 'yellow', sun: 'magenta' };

/** Writes the photo with detected lines as strokes, labels as dots and mounts as rings. */
export async function writeOverlay(
  { jpegBuffer, label }: LabelledPhoto,
  analysis: PalmAnalysis,
  outputPath: string,
): Promise<void> {
  const { width, height } = analysis.photoSize;
  const unit = Math.max(width, height) / 400;
  const shapes = analysis.lines.flatMap(({ type, points }) => [
    `<polyline points="${scalePoints(points, analysis.photoSize).join(' ')}" stroke="${LINE_COLORS[type]}"/>`,
    ...(label.lines[type]?.points ?? []).map(
      ([x, y]) =>
        `<circle cx="${(x * width) / label.width}" cy="${(y * height) / label.height}" r="${2 * unit}" fill="${LINE_COLORS[type]}"/>`,
    ),
  ]);
  const mounts = (analysis.status === 'done' ? analysis.mounts : []).map(
    ({ position: [x, y], prominence }) =>
      `<circle cx="${x * width}" cy="${y * height}" r="${(2 + 8 * prominence) * unit}" stroke="white"/>`,
  );
  const svg = `<svg width="${width}" height="${height}" fill="none" stroke-width="${unit}">${[...shapes, ...mounts].join('')}</svg>`;
  await sharp(jpegBuffer, { autoOrient: true })
    .composite([{ input: Buffer.from(svg) }])
    .toFile(outputPath);
}
