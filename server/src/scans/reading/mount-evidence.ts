import type { PalmLineType, PalmMount } from '../../palm/analysis-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { fillText, joinList, text } from '../../readings/text/localized-text.js';
import { classifyStrength } from './strength.js';

const AREA_TEXTS = {
  low: text('narrow mount', 'सँकरा पर्वत'),
  average: text('mount of usual size', 'सामान्य आकार का पर्वत'),
  high: text('broad mount', 'चौड़ा पर्वत'),
};

const FINGER_NAMES = {
  index: text('first finger', 'तर्जनी'),
  middle: text('middle finger', 'मध्यमा'),
  ring: text('ring finger', 'अनामिका'),
  little: text('little finger', 'कनिष्ठा'),
};

const FINGER_TEXTS = {
  low: text('short {finger}', 'छोटी {finger}'),
  average: text('{finger} of usual length', 'सामान्य लंबाई की {finger}'),
  high: text('long {finger}', 'लंबी {finger}'),
};

/** Separate, because the thumb is masculine in Hindi and the fingers are feminine. */
const THUMB_TEXTS = {
  low: text('short thumb', 'छोटा अंगूठा'),
  average: text('thumb of usual length', 'सामान्य लंबाई का अंगूठा'),
  high: text('long thumb', 'लंबा अंगूठा'),
};

export const LINE_NAMES: Record<PalmLineType, LocalizedText> = {
  heart: text('heart line', 'हृदय रेखा'),
  head: text('head line', 'मस्तिष्क रेखा'),
  life: text('life line', 'जीवन रेखा'),
  fate: text('fate line', 'भाग्य रेखा'),
  sun: text('sun line', 'सूर्य रेखा'),
};

const REACHING_LINES = text('reached by the {lines}', 'यहाँ तक आती {lines}');
const NOT_MEASURED = text('not measurable in this photo', 'इस फ़ोटो में मापा नहीं जा सका');

export function isMountMeasured({ evidence }: PalmMount): boolean {
  return evidence.area !== null || evidence.fingerLength !== null;
}

/** Joins `phrases` with commas and starts the result with a capital letter. */
export function joinPhrases(phrases: readonly LocalizedText[]): LocalizedText {
  const list = {
    en: phrases.map(({ en }) => en).join(', '),
    hi: phrases.map(({ hi }) => hi).join(', '),
  };
  return fillText(text('{List}', '{list}'), { list });
}

/**
 * Returns, for example, "Broad mount, long first finger". Measurements are graded on the scale of
 * the mount's own level, so that a prominent mount always names a reason.
 */
export function describeMountEvidence(mount: PalmMount): LocalizedText {
  const { area, fingerLength, reachingLines } = mount.evidence;
  const phrases = isMountMeasured(mount) ? [] : [NOT_MEASURED];
  if (area) phrases.push(AREA_TEXTS[classifyStrength(area.value)]);
  if (fingerLength) {
    const { finger, value } = fingerLength;
    const level = classifyStrength(value);
    phrases.push(
      finger === 'thumb'
        ? THUMB_TEXTS[level]
        : fillText(FINGER_TEXTS[level], { finger: FINGER_NAMES[finger] }),
    );
  }
  if (reachingLines.length > 0) {
    const lines = joinList(reachingLines.map((type) => LINE_NAMES[type]));
    phrases.push(fillText(REACHING_LINES, { lines }));
  }
  return joinPhrases(phrases);
}
