import type { BirthChart } from '@/lib/jyotish/chart-types';
import { isDignified } from '@/lib/jyotish/dignity';
import type { HouseFacts } from '@/lib/jyotish/house-facts';
import { getPlanet, getSign, isNode, type Planet } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';
import { formatPlanets } from './placements';

export interface HouseDescription {
  /** The house's theme, such as "Home and roots". */
  title: string;
  /** Its sign and lord. */
  subtitle: string;
  /** One paragraph each on the sign, the lord, and the occupants and aspects. */
  paragraphs: string[];
  /** The paragraphs as one text. */
  summary: string;
  occupantNotes: { planet: Planet; text: string }[];
}

function describeLord(
  { t, formatHouse, formatSign }: Formatter,
  chart: BirthChart,
  facts: HouseFacts,
): string[] {
  const lord = t(`zodiac.bodies.${facts.lord}`);
  if (facts.lordHouse === facts.house) return [t('kundliSections.houses.lordAtHome', { lord })];

  const position = getPlanet(chart.planets, facts.lord);
  const sign = formatSign(position.signIndex);
  const themes = t(`interpretations.houses.${facts.lordHouse}.themes`);
  const sentences = [
    t('kundliSections.houses.lordAway', { lord, house: formatHouse(facts.lordHouse), themes }),
  ];
  if (isDignified(position)) sentences.push(t('kundliSections.houses.lordStrong', { lord, sign }));
  if (position.dignity === 'debilitated' || position.dignity === 'enemy') {
    sentences.push(t('kundliSections.houses.lordWeak', { lord, sign }));
  }
  return sentences;
}

/** `facts` come from the D1 diagram of `chart`. */
export function describeHouse(
  formatter: Formatter,
  chart: BirthChart,
  facts: HouseFacts,
): HouseDescription {
  const { t, formatSign } = formatter;
  const { house, signIndex, occupants } = facts;
  const sign = formatSign(signIndex);
  const signSentence = t('kundliSections.houses.sign', {
    sign,
    themes: t(`interpretations.houses.${house}.themes`),
    manner: t(`kundliSections.houses.manners.${getSign(signIndex)}`),
  });
  const planetSentences = [
    occupants.length > 0
      ? t('kundliSections.houses.occupants', { planets: formatPlanets(formatter, occupants) })
      : t('kundliSections.houses.empty'),
    ...facts.aspectingPlanets
      .filter((planet) => !isNode(planet))
      .map((planet) =>
        t('kundliSections.houses.aspect', {
          planet: t(`zodiac.bodies.${planet}`),
          quality: t(`kundliSections.houses.aspectQualities.${planet}`),
        }),
      ),
  ];
  const paragraphs = [
    signSentence,
    describeLord(formatter, chart, facts).join(' '),
    planetSentences.join(' '),
  ];
  return {
    title: t(`interpretations.houses.${house}.title`),
    subtitle: t('kundliSections.houses.subtitle', { sign, lord: t(`zodiac.bodies.${facts.lord}`) }),
    paragraphs,
    summary: paragraphs.join(' '),
    occupantNotes: occupants.map((planet) => ({
      planet,
      text: t(`interpretations.planetInHouse.${planet}.${house}`),
    })),
  };
}
