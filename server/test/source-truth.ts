/** Checks a source against the birth chart and the ephemeris, without going through the snapshot. */
import { createDashaSeed, findRunningDashas } from '../../lib/jyotish/dasha';
import { containsInstant } from '../../lib/jyotish/intervals';
import { checkKaalSarp } from '../../lib/jyotish/kaal-sarp';
import { checkManglik } from '../../lib/jyotish/manglik';
import { computePlanetPositions } from '../../lib/jyotish/positions';
import { findTimingWindows } from '../../lib/jyotish/timing';
import { findYogas } from '../../lib/jyotish/yogas';
import { SNAPSHOT_DATE } from './seeded-charts.js';

const SIGN_LORDS =
  'mars venus mercury moon sun mercury venus mars jupiter saturn saturn jupiter'.split(' ');
const TARAS = 'janma sampat vipat kshema pratyari sadhaka vadha mitra atiMitra'.split(' ');
const ASPECTS = { mars: [4, 7, 8], jupiter: [5, 7, 9], saturn: [3, 7, 10] };
const SATURN_HOUSES = { sadeSati: [12, 1, 2], dhaiya: [4, 8] };
const YEAR_MS = 365 * 86_400_000;

const getSign = ({ longitude }) => Math.floor(longitude / 30);
const getNakshatra = ({ longitude }) => Math.floor(longitude / (360 / 27));
const countSigns = (from, to) => ((to - from + 12) % 12) + 1;
const findBody = (positions, planet) => positions.find(({ body }) => body === planet);
const getNoonMs = (date) => Date.parse(`${date}T12:00+05:30`);
const getMidpoint = ({ startDate, endDate }) =>
  new Date((getNoonMs(startDate) + getNoonMs(endDate)) / 2);
const locate = (planet, instant) => findBody(computePlanetPositions(instant), planet);

/** Saturn can step out of a running cycle for some months, so a year either side counts. */
function isSaturnCycleTrue({ dosha, isPresent }, moonSign) {
  const isInside = (offsetMs) =>
    SATURN_HOUSES[dosha].includes(
      countSigns(
        moonSign,
        getSign(locate('saturn', new Date(getNoonMs(SNAPSHOT_DATE) + offsetMs))),
      ),
    );
  return isPresent ? [0, YEAR_MS / 2, -YEAR_MS / 2].some(isInside) : !isInside(0);
}

export function isSourceTrue(source, chart): boolean {
  const moon = findBody(chart.planets, 'moon');
  const natal = findBody(chart.planets, source.planet);
  const reference = source.reference === 'moon' ? moon : chart.ascendant;
  const getHouse = (position) => countSigns(getSign(reference), getSign(position));

  switch (source.type) {
    case 'ascendant':
      return getSign(chart.ascendant) === source.signIndex;
    case 'placement':
      return (
        getSign(natal) === source.signIndex &&
        getHouse(natal) === source.house &&
        natal.dignity === source.dignity
      );
    case 'nakshatra':
      return getNakshatra(natal) === source.nakshatraIndex;
    case 'lordship':
      return (
        SIGN_LORDS[(getSign(reference) + source.house - 1) % 12] === source.planet &&
        getHouse(natal) === source.lordHouse
      );
    case 'aspect':
      return ASPECTS[source.planet].includes(countSigns(getHouse(natal), source.house));
    case 'dasha':
      return findRunningDashas(createDashaSeed(chart), getMidpoint(source)).some(
        ({ level, lord }) => level === source.level && lord === source.planet,
      );
    case 'transit': {
      const position = locate(source.planet, getMidpoint(source));
      return getSign(position) === source.signIndex && getHouse(position) === source.house;
    }
    case 'tara': {
      const nakshatra = getNakshatra(locate('moon', new Date(getNoonMs(source.date))));
      return (
        nakshatra === source.nakshatraIndex &&
        TARAS[(nakshatra - getNakshatra(moon) + 27) % 9] === source.tara
      );
    }
    case 'yoga':
      return findYogas(chart, 'female').some(
        ({ key, planets }) => key === source.yoga && String(planets) === String(source.planets),
      );
    case 'dosha':
      if (source.dosha === 'manglik')
        return source.isPresent === (checkManglik(chart).status !== 'none');
      if (source.dosha === 'kaalSarp')
        return source.isPresent === (checkKaalSarp(chart).status === 'present');
      return isSaturnCycleTrue(source, getSign(moon));
    case 'timingWindow':
      return findTimingWindows({
        chart,
        topic: source.topic,
        startInstant: new Date(getNoonMs(SNAPSHOT_DATE)),
        endInstant: new Date(getNoonMs(source.endDate) + YEAR_MS),
      }).some((window) => containsInstant(window, getMidpoint(source)));
    default:
      throw new Error(`source.type ${source.type} is not a fact of one birth chart`);
  }
}

/** As isSourceTrue, for a text that may also cite the scan `palm`. */
export function isChartOrPalmSourceTrue(source, chart, palm): boolean {
  if (!('scanId' in source)) return isSourceTrue(source, chart);
  const isElementTrue =
    source.type !== 'handShape' || source.element === palm.analysis.handShape.element;
  return source.scanId === palm.scanId && isElementTrue;
}
