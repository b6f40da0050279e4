import type { Person } from '@/lib/api/people';
import { createAccountStore } from './account-store';

type ChartStyle = Person['chartStyle'];

/** The Chart screen's toggle, by person id. It works offline, so it is kept on the phone. */
const useChartStyleOverrides = createAccountStore<Record<string, ChartStyle | undefined>>(
  'chartStyles',
  1,
  {},
);

export function useChartStyle(person: Person): ChartStyle {
  return useChartStyleOverrides((overrides) => overrides[person.id]) ?? person.chartStyle;
}

export function setChartStyle(person: Person, chartStyle: ChartStyle) {
  useChartStyleOverrides.setState({ [person.id]: chartStyle });
}

/** Makes the style that was saved with `person` apply again. */
export function resetChartStyle(person: Person) {
  useChartStyleOverrides.setState({ [person.id]: undefined });
}
