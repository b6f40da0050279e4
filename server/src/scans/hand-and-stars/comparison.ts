import type { CompletedPalmAnalysis, MountPlanet, PalmMount } from '../../palm/analysis-schemas.js';
import { weighPlanet } from '../../readings/composer/strength.js';
import type { ChartSnapshot } from '../../readings/snapshot-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { citePlacement, createParagraph } from '../../readings/sources.js';
import { fillText, joinSentences, text } from '../../readings/text/localized-text.js';
import { describeMountEvidence, isMountMeasured } from '../reading/mount-evidence.js';
import { describeMount } from '../reading/palm-reading.js';
import { describeChartEvidence } from './chart-evidence.js';
import { PLANET_TEXTS } from './planet-text.js';
import type { CombinedRow, Verdict } from './schemas.js';
import { compareStrengths, type StrengthEstimate } from './verdict.js';

/** Maps `weighPlanet` to the mounts' scale, so that ±1 point is just past the average level. */
const STRENGTH_PER_WEIGHT = 1 / 6;

/** Standard deviations on that scale. `bestPhoto` is measured; the others are assumptions. */
const UNCERTAINTIES = {
  bestPhoto: 0.09,
  worstPhoto: 0.25,
  unmeasuredMount: 0.3,
  timedChart: 0.03,
  untimedChart: 0.12,
  ambiguousMoonSign: 0.25,
};

const CHART_SENTENCES: Record<Verdict, LocalizedText> = {
  agree: text('The chart agrees: {meaning}.', 'कुंडली भी यही कहती है: {meaning}।'),
  partial: text('The chart adds that {meaning}.', 'कुंडली इसमें जोड़ती है कि {meaning}।'),
  differ: text('The chart shows another side: {meaning}.', 'कुंडली दूसरा पहलू दिखाती है: {meaning}।'),
};
const CHART_ONLY_SENTENCE = text('The chart says that {meaning}.', 'कुंडली कहती है कि {meaning}।');

function estimateMountStrength(mount: PalmMount, photoQuality: number): StrengthEstimate {
  const { bestPhoto, worstPhoto, unmeasuredMount } = UNCERTAINTIES;
  const photoUncertainty = worstPhoto + (bestPhoto - worstPhoto) * photoQuality;
  return {
    strength: mount.prominence,
    uncertainty: isMountMeasured(mount) ? photoUncertainty : unmeasuredMount,
  };
}

function getChartUncertainty(snapshot: ChartSnapshot, planet: MountPlanet): number {
  if (snapshot.ascendant) return UNCERTAINTIES.timedChart;
  const isSignAmbiguous = planet === 'moon' && snapshot.possibleMoonSignIndexes.length > 1;
  return isSignAmbiguous ? UNCERTAINTIES.ambiguousMoonSign : UNCERTAINTIES.untimedChart;
}

function composeBasisText(
  mount: PalmMount,
  { handLevel, chartLevel, verdict }: ReturnType<typeof compareStrengths>,
): LocalizedText {
  const { chart, handLeads, chartLeads } = PLANET_TEXTS[mount.planet];
  const meaning = chart[chartLevel];
  if (!isMountMeasured(mount)) {
    return joinSentences(describeMount(mount), fillText(CHART_ONLY_SENTENCE, { meaning }));
  }
  return joinSentences(
    describeMount(mount),
    fillText(CHART_SENTENCES[verdict], { meaning }),
    verdict !== 'agree' && handLevel === 'high' && handLeads,
    verdict !== 'agree' && chartLevel === 'high' && chartLeads,
  );
}

/** One row for each mount, in the analysis's order. */
export function compareHandWithChart(
  scan: { id: string; analysis: CompletedPalmAnalysis },
  snapshot: ChartSnapshot,
): CombinedRow[] {
  return scan.analysis.mounts.map((mount) => {
    const { planet } = mount;
    const comparison = compareStrengths(estimateMountStrength(mount, scan.analysis.quality), {
      strength: 0.5 + STRENGTH_PER_WEIGHT * weighPlanet(snapshot, planet),
      uncertainty: getChartUncertainty(snapshot, planet),
    });
    return {
      planet,
      verdict: comparison.verdict,
      confidence: comparison.confidence,
      hand: { level: comparison.handLevel, evidence: describeMountEvidence(mount) },
      chart: { level: comparison.chartLevel, evidence: describeChartEvidence(snapshot, planet) },
      basis: createParagraph(composeBasisText(mount, comparison), [
        { type: 'palmMount', scanId: scan.id, planet },
        citePlacement(snapshot, planet),
      ]),
    };
  });
}
