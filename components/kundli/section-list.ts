import type { ComponentType } from 'react';
import type { MessageKey } from '@/lib/i18n/translator';
import { ChartsSection } from './chart/ChartsSection';
import { PlanetsSection } from './planets/PlanetsSection';
import type { SectionProps } from './section-props';
import { ChakrasSection } from './sections/ChakrasSection';
import { DashasSection } from './sections/DashasSection';
import { HousesSection } from './sections/HousesSection';
import { LalKitabSection } from './sections/LalKitabSection';
import { NumerologySection } from './sections/NumerologySection';
import { SadeSatiSection } from './sections/SadeSatiSection';
import { TimingSection } from './sections/TimingSection';
import { YearAheadSection } from './sections/YearAheadSection';
import { YogasSection } from './sections/YogasSection';

interface Section {
  /** The value of the route's `section` parameter. */
  key: string;
  labelKey: MessageKey;
  Component: ComponentType<SectionProps>;
  /** For a section that does not use the birth time, or renders `NeedsBirthTime` without one. */
  hidesUnknownTimeBanner?: boolean;
}

export const SECTIONS: readonly [Section, ...Section[]] = [
  { key: 'charts', labelKey: 'kundli.sections.charts', Component: ChartsSection },
  { key: 'planets', labelKey: 'kundli.sections.planets', Component: PlanetsSection },
  { key: 'dashas', labelKey: 'kundliSections.shared.tabs.dashas', Component: DashasSection },
  {
    key: 'houses',
    labelKey: 'kundliSections.shared.tabs.houses',
    Component: HousesSection,
    hidesUnknownTimeBanner: true,
  },
  { key: 'chakras', labelKey: 'kundliSections.shared.tabs.chakras', Component: ChakrasSection },
  { key: 'yogas', labelKey: 'kundliSections.shared.tabs.yogas', Component: YogasSection },
  { key: 'sadeSati', labelKey: 'kundliSections.shared.tabs.sadeSati', Component: SadeSatiSection },
  { key: 'timing', labelKey: 'kundliSections.shared.tabs.timing', Component: TimingSection },
  {
    key: 'yearAhead',
    labelKey: 'kundliSections.shared.tabs.yearAhead',
    Component: YearAheadSection,
  },
  {
    key: 'lalKitab',
    labelKey: 'kundliSections.shared.tabs.lalKitab',
    Component: LalKitabSection,
    hidesUnknownTimeBanner: true,
  },
  {
    key: 'numerology',
    labelKey: 'kundliSections.shared.tabs.numerology',
    Component: NumerologySection,
    hidesUnknownTimeBanner: true,
  },
];
