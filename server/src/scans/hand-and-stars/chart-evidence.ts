import type { MountPlanet } from '../../palm/analysis-schemas.js';
import type { ChartFacts } from '../../readings/snapshot-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { fillText, text } from '../../readings/text/localized-text.js';
import { getDignifiedSignName, getHouseName } from '../../readings/text/names.js';
import { joinPhrases } from '../reading/mount-evidence.js';

const IN_SIGN = text('in {sign}', '{sign} में');
const IN_HOUSE = text('in the {house}', '{house} में');
const IN_HOUSE_FROM_MOON = text('in the {house} from the Moon', 'चंद्रमा से {house} में');
const COMBUST = text('too close to the Sun', 'सूर्य के पास अस्त');
const VARGOTTAMA = text('in the same sign in D9', 'नवांश में भी उसी राशि में');

/** Names the facts that decide a planet's strength. Untimed houses count from the Moon. */
export function describeChartEvidence(chart: ChartFacts, planet: MountPlanet): LocalizedText {
  const placement = chart.planets[planet];
  const phrases = [fillText(IN_SIGN, { sign: getDignifiedSignName(placement) })];
  const house = getHouseName(placement.house);
  if (chart.ascendant) phrases.push(fillText(IN_HOUSE, { house }));
  else if (planet !== 'moon') phrases.push(fillText(IN_HOUSE_FROM_MOON, { house }));
  if (placement.isCombust) phrases.push(COMBUST);
  if (placement.isVargottama) phrases.push(VARGOTTAMA);
  return joinPhrases(phrases);
}
