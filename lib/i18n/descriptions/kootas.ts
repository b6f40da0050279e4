import { getTara, scoreTara, type Koota, type KootaScore } from '../../jyotish/match/kootas';
import {
  countNakshatras,
  countSigns,
  getLordRelation,
  mapCouple,
  type Couple,
  type MoonPair,
  type MoonProfile,
  type Side,
} from '../../jyotish/match/moon-profile';
import { getRajju, type Porutham } from '../../jyotish/match/poruthams';
import type { Formatter } from '../formatter';

/** One koota or porutham, explained for one couple. */
export interface FactorDescription {
  title: string;
  /** What the factor stands for, in two or three words. */
  theme: string;
  meaning: string;
  /** The two values that the factor compares. */
  values: Couple<string>;
  /** Why these values give this result. */
  reason: string;
  /** What the result suggests for the couple. */
  reading: string;
  cancellation: string | null;
}

export interface NamedMoons {
  names: Couple<string>;
  moons: MoonPair;
}

type MoonAttribute =
  'varna' | 'vashya' | 'yoni' | 'gana' | 'nadi' | 'rajju' | 'sign' | 'signLord' | 'nakshatra';

const KOOTA_ATTRIBUTES: Record<Koota, MoonAttribute> = {
  varna: 'varna',
  vashya: 'vashya',
  tara: 'nakshatra',
  yoni: 'yoni',
  grahaMaitri: 'signLord',
  gana: 'gana',
  bhakoot: 'sign',
  nadi: 'nadi',
};

const PORUTHAM_ATTRIBUTES: Record<Porutham, MoonAttribute> = {
  dina: 'nakshatra',
  gana: 'gana',
  mahendra: 'nakshatra',
  streeDeergha: 'nakshatra',
  yoni: 'yoni',
  rasi: 'sign',
  rasyadhipati: 'signLord',
  vasya: 'sign',
  rajju: 'rajju',
  vedha: 'nakshatra',
};

function formatAttribute(formatter: Formatter, attribute: MoonAttribute, moon: MoonProfile) {
  const { t } = formatter;
  switch (attribute) {
    case 'varna':
      return t(`match.attributes.varna.${moon.varna}`);
    case 'vashya':
      return t(`match.attributes.vashya.${moon.vashya}`);
    case 'yoni':
      return t(`match.attributes.yoni.${moon.yoni}`);
    case 'gana':
      return t(`match.attributes.gana.${moon.gana}`);
    case 'nadi':
      return t(`match.attributes.nadi.${moon.nadi}`);
    case 'rajju':
      return t(`match.attributes.rajju.${getRajju(moon)}`);
    case 'sign':
      return formatter.formatSign(moon.signIndex);
    case 'signLord':
      return t(`zodiac.bodies.${moon.signLord}`);
    case 'nakshatra':
      return formatter.formatNakshatra(moon.nakshatraIndex);
  }
}

/** The placeholders that every reason may use. */
function createMessageValues({ names, moons }: NamedMoons, values: Couple<string>) {
  const signCounts = [countSigns(moons.bride, moons.groom), countSigns(moons.groom, moons.bride)];
  return {
    bride: names.bride,
    groom: names.groom,
    brideValue: values.bride,
    groomValue: values.groom,
    nakshatraCount: countNakshatras(moons.bride, moons.groom),
    signCount: countSigns(moons.bride, moons.groom),
    signPair: signCounts.sort((first, second) => first - second).join('/'),
  };
}

function describeTaras({ t }: Formatter, { names, moons }: NamedMoons): string {
  function describeDirection(from: Side, to: Side) {
    const tara = getTara(moons[from], moons[to]);
    return t(`match.kootas.tara.${scoreTara(tara) > 0 ? 'favourable' : 'unfavourable'}`, {
      from: names[from],
      to: names[to],
      nakshatraCount: countNakshatras(moons[from], moons[to]),
      tara: t(`match.attributes.tara.${tara}`),
    });
  }
  return `${describeDirection('bride', 'groom')} ${describeDirection('groom', 'bride')}`;
}

function describeLordRelations({ t }: Formatter, { bride, groom }: MoonPair): string {
  function describeDirection(from: MoonProfile, to: MoonProfile) {
    return t(`match.lordRelations.${getLordRelation(from, to)}`, {
      lord: t(`zodiac.bodies.${from.signLord}`),
      otherLord: t(`zodiac.bodies.${to.signLord}`),
    });
  }
  if (bride.signLord === groom.signLord) {
    return t('match.lordRelations.same', { lord: t(`zodiac.bodies.${bride.signLord}`) });
  }
  return `${describeDirection(bride, groom)} ${describeDirection(groom, bride)}`;
}

/** `partial` is at least half of the maximum. */
function getKootaLevel({ score, max }: Pick<KootaScore, 'score' | 'max'>) {
  if (score === max) return 'full';
  return score >= max / 2 ? 'partial' : 'low';
}

export function describeKoota(
  formatter: Formatter,
  koota: KootaScore,
  couple: NamedMoons,
): FactorDescription {
  const { t } = formatter;
  const { name, score, max, cancellation } = koota;
  const level = getKootaLevel(koota);
  const values = mapCouple(couple.moons, (moon) =>
    formatAttribute(formatter, KOOTA_ATTRIBUTES[name], moon),
  );
  const messageValues = { ...createMessageValues(couple, values), score, max };

  function describeReason() {
    switch (name) {
      case 'tara':
        return describeTaras(formatter, couple);
      case 'grahaMaitri':
        return describeLordRelations(formatter, couple.moons);
      case 'vashya':
      case 'yoni':
      case 'gana':
        return t(
          `match.kootas.${name}.${values.bride === values.groom ? 'same' : 'different'}`,
          messageValues,
        );
      default:
        return t(`match.kootas.${name}.${score > 0 ? 'scored' : 'notScored'}`, messageValues);
    }
  }

  function describeReading() {
    if (name === 'varna' || name === 'bhakoot' || name === 'nadi') {
      return t(`match.kootas.${name}.${score > 0 ? 'full' : 'low'}`);
    }
    return t(`match.kootas.${name}.${level}`);
  }

  return {
    title: t(`match.kootas.${name}.title`),
    theme: t(`match.kootas.${name}.theme`),
    meaning: t(`match.kootas.${name}.meaning`),
    values,
    reason: describeReason(),
    reading: describeReading(),
    cancellation:
      cancellation &&
      `${t(`match.cancellations.${cancellation}`)} ${t('match.cancellations.pointsStay')}`,
  };
}

export function describePorutham(
  formatter: Formatter,
  { name, pass }: { name: Porutham; pass: boolean },
  couple: NamedMoons,
): FactorDescription {
  const { t } = formatter;
  const values = mapCouple(couple.moons, (moon) =>
    formatAttribute(formatter, PORUTHAM_ATTRIBUTES[name], moon),
  );
  const rule = t(
    `match.poruthams.${name}.${pass ? 'met' : 'notMet'}`,
    createMessageValues(couple, values),
  );
  return {
    title: t(`match.poruthams.${name}.title`),
    theme: t(`match.poruthams.${name}.theme`),
    meaning: t(`match.poruthams.${name}.meaning`),
    values,
    reason:
      name === 'rasyadhipati' ? `${describeLordRelations(formatter, couple.moons)} ${rule}` : rule,
    reading: t(`match.poruthams.${name}.${pass ? 'metReading' : 'notMetReading'}`),
    cancellation: null,
  };
}
