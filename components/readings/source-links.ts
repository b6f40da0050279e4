import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { Source } from '@/lib/api/readings';
import type { readings } from '@/lib/i18n/en/readings';

/** Whose facts the sources are. In a compatibility report `personId` is the bride. */
export interface SourceOwners {
  personId: string;
  partnerId?: string | null;
}

interface SourceLink {
  labelKey: keyof typeof readings.sources.links;
  href: Href;
}

export const SOURCE_ICONS: Record<Source['type'], IconName> = {
  ascendant: 'grid-outline',
  placement: 'grid-outline',
  nakshatra: 'star-outline',
  lordship: 'key-outline',
  aspect: 'eye-outline',
  dasha: 'time-outline',
  transit: 'planet-outline',
  tara: 'star-outline',
  yoga: 'sparkles-outline',
  dosha: 'shield-checkmark-outline',
  timingWindow: 'calendar-outline',
  palmLine: 'hand-left-outline',
  palmMount: 'hand-left-outline',
  handShape: 'hand-left-outline',
  koota: 'heart-outline',
  gunaMilan: 'heart-outline',
};

const KUNDLI_SECTIONS = {
  ascendant: 'charts',
  placement: 'planets',
  nakshatra: 'planets',
  lordship: 'houses',
  aspect: 'houses',
  dasha: 'dashas',
  yoga: 'yogas',
  timingWindow: 'timing',
} as const;

export function getOwnerId(source: Source, { personId, partnerId }: SourceOwners): string {
  return source.chart === 'groom' && partnerId ? partnerId : personId;
}

function linkKundli(section: SourceLink['labelKey']): SourceLink {
  return { labelKey: section, href: { pathname: '/kundli', params: { section } } };
}

function linkPanchang(date: string): SourceLink {
  return {
    labelKey: 'panchang',
    href: { pathname: '/panchang', params: { section: 'day', date } },
  };
}

/** Returns the screen that shows `source`. A Prashna's chart has none but its own answer. */
export function findSourceLink(
  source: Source,
  { personId, partnerId }: SourceOwners,
): SourceLink | null {
  if (source.chart === 'prashna') return null;
  switch (source.type) {
    case 'tara':
      return linkPanchang(source.date);
    case 'transit':
      return source.planet === 'moon' ? linkPanchang(source.startDate) : linkKundli('yearAhead');
    case 'dosha':
      return linkKundli(
        source.dosha === 'manglik' || source.dosha === 'kaalSarp' ? 'yogas' : 'sadeSati',
      );
    case 'palmLine':
      return { labelKey: 'palm', href: `/palm/${source.scanId}?line=${source.line}` };
    case 'palmMount':
    case 'handShape':
      return { labelKey: 'palm', href: `/palm/${source.scanId}` };
    case 'koota':
    case 'gunaMilan':
      return { labelKey: 'match', href: `/match/result?bride=${personId}&groom=${partnerId}` };
    default:
      return linkKundli(KUNDLI_SECTIONS[source.type]);
  }
}
