import type { PalmLineType } from '../../palm/analysis-schemas.js';
import {
  SUBJECT_RULES,
  composeSubject,
  describePlanet,
  type ComposerContext,
  type ScannedPalm,
} from '../../readings/composer/index.js';
import { listLineFactors } from '../../readings/composer/palm-factors.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { createParagraph } from '../../readings/sources.js';
import { fillText, joinSentences, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import { composePalmReading } from '../../scans/reading/palm-reading.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, getFirstSentence, promoteSentence, type AnswerContent } from './content.js';

const MOUNT_EVIDENCE = text(
  '{Evidence}: that is what your scan shows for {planet}.',
  'स्कैन में {planet} पर्वत: {evidence}।',
);

function answerLine(
  line: PalmLineType,
  sentences: LocalizedText[],
  palm: ScannedPalm,
): AnswerContent {
  const paragraphs = [
    createParagraph(joinSentences(...sentences), [{ type: 'palmLine', scanId: palm.scanId, line }]),
  ];
  // A line that was not found has no factor, and its first sentence says so.
  const [factor] = listLineFactors(palm, line);
  return factor
    ? createContent(getFirstSentence(factor.text), paragraphs)
    : promoteSentence(paragraphs);
}

export function answerPalmQuestion(
  details: QuestionDetails,
  palm: ScannedPalm,
  context: ComposerContext,
): AnswerContent {
  const { lines, mounts } = composePalmReading(palm.analysis);
  const lineType = details.line ?? (details.lifeTopic && SUBJECT_RULES[details.lifeTopic].palmLine);
  const line = lines.find(({ type }) => type === lineType);
  if (line) return answerLine(line.type, line.sentences, palm);

  const mount = mounts.find(({ planet }) => planet === details.planet);
  if (!mount) return promoteSentence(composeSubject('palm', context).paragraphs);
  const { planet, evidence } = mount;
  return createContent(mount.text, [
    createParagraph(fillText(MOUNT_EVIDENCE, { planet: PLANET_NAMES[planet], evidence }), [
      { type: 'palmMount', scanId: palm.scanId, planet },
    ]),
    ...describePlanet(planet, context),
  ]);
}
