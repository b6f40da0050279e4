import { z } from 'zod';

import {
  mountPlanetSchema,
  palmLineTypeSchema,
  type CompletedPalmAnalysis,
  type PalmLine,
  type PalmMount,
} from '../../palm/analysis-schemas.js';
import { LocalizedTextSchema, type LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';
import { HAND_SHAPE_TEXTS } from './hand-shape-text.js';
import { MAJOR_LINE_TEXTS, type LineTexts } from './major-line-text.js';
import { MINOR_LINE_TEXTS } from './minor-line-text.js';
import { describeMountEvidence, isMountMeasured } from './mount-evidence.js';
import { MOUNT_TEXTS } from './mount-text.js';
import { classifyStrength, StrengthLevelSchema } from './strength.js';

const LINE_TEXTS = { ...MAJOR_LINE_TEXTS, ...MINOR_LINE_TEXTS };

const UNMEASURED_MOUNT_TEXT = text(
  'A line that borders this mount was not visible, so it is left unread.',
  'इस पर्वत की सीमा बनाने वाली रेखा नहीं दिखी, इसलिए इसे पढ़ा नहीं गया।',
);

export const PalmReadingSchema = z
  .object({
    lines: z.array(z.object({ type: palmLineTypeSchema, sentences: z.array(LocalizedTextSchema) })),
    handShape: LocalizedTextSchema,
    mounts: z.array(
      z.object({
        planet: mountPlanetSchema,
        level: StrengthLevelSchema,
        evidence: LocalizedTextSchema,
        text: LocalizedTextSchema,
      }),
    ),
  })
  .meta({ id: 'PalmReading' });

/** One sentence for each trait that was measured. */
export function describeLine({ type, traits }: PalmLine): LocalizedText[] {
  const texts: LineTexts = LINE_TEXTS[type];
  if (!traits) return [texts.notVisible];
  return [
    traits.headLifeJunction ? texts.headLifeJunction?.[traits.headLifeJunction] : undefined,
    texts.startRegion?.[traits.startRegion],
    texts.endRegion?.[traits.endRegion],
    texts.length[traits.length.level],
    texts.depth[traits.depth.level],
    texts.curvature?.[traits.curvature.level],
  ].filter((sentence) => sentence !== undefined);
}

export function describeMount(mount: PalmMount): LocalizedText {
  if (!isMountMeasured(mount)) return UNMEASURED_MOUNT_TEXT;
  return MOUNT_TEXTS[mount.planet][classifyStrength(mount.prominence)];
}

export function composePalmReading({ lines, handShape, mounts }: CompletedPalmAnalysis) {
  return {
    lines: lines.map((line) => ({ type: line.type, sentences: describeLine(line) })),
    handShape: HAND_SHAPE_TEXTS[handShape.element],
    mounts: mounts.map((mount) => ({
      planet: mount.planet,
      level: classifyStrength(mount.prominence),
      evidence: describeMountEvidence(mount),
      text: describeMount(mount),
    })),
  };
}
