import type { IconName } from '@/components/ui/Icon';
import type { ReadingKind, ReadingSection, Tone } from '@/lib/api/readings';
import type { ColorName } from '@/lib/theme/tokens';

interface IconStyle {
  name: IconName;
  color: ColorName;
}

export const KIND_ICONS: Record<ReadingKind, IconStyle> = {
  daily: { name: 'sunny-outline', color: 'sun' },
  weekly: { name: 'moon-outline', color: 'moon' },
  natal: { name: 'sparkles-outline', color: 'primary' },
  yearAhead: { name: 'planet-outline', color: 'saturn' },
  compatibility: { name: 'heart-outline', color: 'venus' },
};

export const TONE_ICONS: Record<Tone, IconStyle> = {
  supportive: { name: 'sunny', color: 'success' },
  mixed: { name: 'partly-sunny', color: 'moon' },
  demanding: { name: 'hourglass', color: 'accent' },
};

export const SECTION_ICONS: Record<ReadingSection['key'], IconStyle> = {
  overview: { name: 'sparkles-outline', color: 'primary' },
  self: { name: 'person-outline', color: 'sun' },
  mind: { name: 'moon-outline', color: 'moon' },
  learning: { name: 'book-outline', color: 'mercury' },
  work: { name: 'briefcase-outline', color: 'saturn' },
  money: { name: 'wallet-outline', color: 'jupiter' },
  relationships: { name: 'heart-outline', color: 'venus' },
  family: { name: 'home-outline', color: 'mercury' },
  currentPeriod: { name: 'time-outline', color: 'primary' },
  remedies: { name: 'leaf-outline', color: 'success' },
  days: { name: 'moon-outline', color: 'moon' },
  background: { name: 'time-outline', color: 'primary' },
  dashas: { name: 'time-outline', color: 'primary' },
  jupiter: { name: 'planet-outline', color: 'jupiter' },
  saturn: { name: 'planet-outline', color: 'saturn' },
  rahu: { name: 'ellipse-outline', color: 'rahu' },
  seasons: { name: 'calendar-outline', color: 'sun' },
  windows: { name: 'flag-outline', color: 'venus' },
  portraits: { name: 'people-outline', color: 'sun' },
  emotions: { name: 'moon-outline', color: 'moon' },
  communication: { name: 'chatbubbles-outline', color: 'mercury' },
  affection: { name: 'heart-outline', color: 'venus' },
  conflict: { name: 'flame-outline', color: 'mars' },
  expectations: { name: 'git-compare-outline', color: 'saturn' },
  kootas: { name: 'list-outline', color: 'primary' },
  yearsAhead: { name: 'calendar-outline', color: 'sun' },
};
