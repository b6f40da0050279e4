/** Gathers the factors of one area of life, weighs them, and writes the verdict and its reasons. */
import { getItem } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import { citePlacement, createParagraph, mergeParagraphs } from '../sources.js';
import { CONTRAST_FRAMES, REASON_FRAMES } from '../text/frames.js';
import { fillText, joinSentences } from '../text/localized-text.js';
import { TIMING_FRAMES } from '../text/timing.js';
import type { Tone } from '../vocabulary.js';
import type { ComposerContext, Composition } from './context.js';
import type { Factor, FactorEffect } from './factor.js';
import {
  createFocus,
  listActivationFactors,
  listHouseFactors,
  type Focus,
} from './house-factors.js';
import { createHandShapeFactor, listLineFactors } from './palm-factors.js';
import {
  createMoonFactor,
  createNakshatraFactor,
  describeCondition,
  listAscendantFactors,
  listKarakaFactors,
  listYogaFactors,
} from './planet-factors.js';
import { pickFrame } from './phrases.js';
import { getTone } from './strength.js';
import { SUBJECT_RULES, type LifeSubject } from './subjects.js';

const MAX_FACTOR_COUNT = 6;
const MIN_CONFLICT_POINTS = 0.5;
const SUPPORTIVE_POINTS = 1.25;
const DEMANDING_POINTS = -1;

function listDefiningFactors(subject: LifeSubject, { snapshot, palm }: ComposerContext): Factor[] {
  if (subject === 'wellbeing') return [createMoonFactor(snapshot)];
  if (subject !== 'personality') return [];
  return [
    ...listAscendantFactors(snapshot),
    createNakshatraFactor(snapshot),
    ...(palm ? [createHandShapeFactor(palm, snapshot)] : []),
  ];
}

/** Returns the weightiest factors, strongest first. */
function gatherFactors(subject: LifeSubject, focus: Focus, context: ComposerContext): Factor[] {
  const { palmLine } = focus.rule;
  return [
    ...listDefiningFactors(subject, context),
    ...listHouseFactors(focus),
    ...listYogaFactors(context.snapshot, focus.rule.yogas),
    ...listKarakaFactors(focus),
    ...(context.palm && palmLine ? listLineFactors(context.palm, palmLine) : []),
  ]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_FACTOR_COUNT);
}

function isSamePlanet({ source: first }: FactorEffect, { source: second }: FactorEffect): boolean {
  return 'planet' in first && 'planet' in second && first.planet === second.planet;
}

/** Introduces the first planet whose nature, benefic or malefic, is opposite to the leading one's. */
function markContrast({ snapshot, frameIndex }: Focus, factors: Factor[]): Factor[] {
  const getNature = ({ planet }: Factor) => planet && snapshot.planets[planet].isBenefic;
  const [leading, ...others] = factors.filter(({ planet }) => planet);
  const contrasting = leading && others.find((factor) => getNature(factor) !== getNature(leading));
  return factors.map((factor) =>
    factor === contrasting
      ? { ...factor, text: joinSentences(pickFrame(CONTRAST_FRAMES, frameIndex), factor.text) }
      : factor,
  );
}

/** `effects` is sorted from the most supportive to the most demanding. */
function writeVerdict(
  { rule, frameIndex }: Focus,
  tone: Tone,
  effects: FactorEffect[],
): CitedParagraph {
  const verdict = rule.text.verdicts[tone];
  const support = getItem(effects, 0);
  // One planet can be both, by its sign and by its aspect; that is no conflict to reconcile.
  const friction = effects.findLast((effect) => !isSamePlanet(effect, support)) ?? support;

  if (support.points >= MIN_CONFLICT_POINTS && friction.points <= -MIN_CONFLICT_POINTS) {
    const conflict = fillText(rule.text.conflict, {
      support: support.label,
      friction: friction.label,
    });
    return createParagraph(joinSentences(verdict, conflict), [support.source, friction.source]);
  }
  const strongest = support.points >= -friction.points ? support : friction;
  const reason = fillText(pickFrame(REASON_FRAMES, frameIndex), { factor: strongest.label });
  return createParagraph(joinSentences(verdict, reason), [strongest.source]);
}

/** Returns true only the first time that `key` is claimed. */
function claimFact(toldFacts: Set<string>, key: string): boolean {
  const isNew = !toldFacts.has(key);
  toldFacts.add(key);
  return isNew;
}

function writeFactor(
  snapshot: ChartSnapshot,
  { text, sources, planet }: Factor,
  toldFacts: Set<string>,
): CitedParagraph {
  if (!planet || !claimFact(toldFacts, planet)) return createParagraph(text, sources);
  const condition = describeCondition(snapshot, planet);
  return createParagraph(joinSentences(text, condition?.text), [
    ...sources,
    ...(condition?.sources ?? []),
  ]);
}

/** Returns the note that replaces a subject for a child, or null if the subject can be read. */
export function findAgeNote(
  subject: LifeSubject,
  { snapshot, isAdult }: ComposerContext,
): CitedParagraph | null {
  if (isAdult || !SUBJECT_RULES[subject].isForAdultsOnly) return null;
  return createParagraph(TIMING_FRAMES.child, [citePlacement(snapshot, 'moon')]);
}

/**
 * The first paragraph is the verdict, and the last says what activates the subject now, if anything
 * does. Calls that share `toldFacts` tell each planet's condition and each activation only once.
 */
export function composeLifeSubject(
  subject: LifeSubject,
  context: ComposerContext,
  toldFacts = new Set<string>(),
): Composition {
  const ageNote = findAgeNote(subject, context);
  if (ageNote) return { tone: 'mixed', paragraphs: [ageNote] };

  const focus = createFocus(subject, context.snapshot);
  const factors = gatherFactors(subject, focus, context);
  const effects = factors
    .flatMap(({ effect }) => effect ?? [])
    .sort((first, second) => second.points - first.points);
  const totalPoints = effects.reduce((total, { points }) => total + points, 0);
  const tone = getTone(totalPoints, SUPPORTIVE_POINTS, DEMANDING_POINTS);
  return {
    tone,
    paragraphs: [
      writeVerdict(focus, tone, effects),
      ...markContrast(focus, factors).map((factor) =>
        writeFactor(context.snapshot, factor, toldFacts),
      ),
      ...mergeParagraphs(
        listActivationFactors(focus).filter(({ sources }) =>
          claimFact(toldFacts, JSON.stringify(sources)),
        ),
      ),
    ],
  };
}
