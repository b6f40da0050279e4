import type { ComponentType } from 'react';
import type { MessageKey } from '@/lib/i18n/translator';
import { ChartsSection } from './chart/ChartsSection';
import { PlanetsSection } from './planets/PlanetsSection';
import type { SectionProps } from './section-props';

interface Section {
  /** The value of the route's `section` parameter. */
  key: string;
  labelKey: MessageKey;
  Component: ComponentType<SectionProps>;
}

export const SECTIONS: readonly [Section, ...Section[]] = [
  { key: 'charts', labelKey: 'kundli.sections.charts', Component: ChartsSection },
  { key: 'planets', labelKey: 'kundli.sections.planets', Component: PlanetsSection },
];
