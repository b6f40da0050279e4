import type { Person } from '@/lib/api/people';
import type { HandSide, PalmLine, Scan } from '@/lib/api/scans';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { getFirstName } from '@/lib/people/person';
import type { Formatter } from '../formatter';

type LineTraits = NonNullable<PalmLine['traits']>;

function describeRegion({ t }: Formatter, region: LineTraits['endRegion']): string {
  switch (region) {
    case 'betweenJupiterAndSaturn':
    case 'betweenThumbAndIndex':
    case 'palmCenter':
    case 'wrist':
      return t(`palm.result.regions.${region}`);
    default:
      return t('palm.result.nearMount', { planet: t(`zodiac.bodies.${region}`) });
  }
}

/** Where a line starts and ends, and how it bends. */
export function describeLineCourse(formatter: Formatter, traits: LineTraits): string[] {
  const { t } = formatter;
  return [
    t('palm.result.starts', { region: describeRegion(formatter, traits.startRegion) }),
    t('palm.result.ends', { region: describeRegion(formatter, traits.endRegion) }),
    t(`palm.result.curvatures.${traits.curvature.level}`),
  ];
}

/** Returns, for example, "Your left palm" or "Ravi's left palm". */
export function describePalmOwner({ t }: Formatter, hand: HandSide, person?: Person): string {
  if (!person) return t(`palm.palms.${hand}`);
  if (person.isSelf) return t(`palm.ownPalms.${hand}`);
  return t(`palm.otherPalms.${hand}`, { name: getFirstName(person) });
}

export function describeScanDate(
  { t, formatDate }: Formatter,
  { createdAt }: Pick<Scan, 'createdAt'>,
  { now, tzName }: { now: Date; tzName: string },
): string {
  const { date } = toLocalDateTime(new Date(createdAt), tzName);
  if (date === toLocalDateTime(now, tzName).date) return t('palm.result.scannedToday');
  return t('palm.result.scannedOn', { date: formatDate(date) });
}
