import type { Person } from '@/lib/api/people';
import type { BirthChart } from '@/lib/jyotish/chart-types';

/** What each section of the Chart screen receives. A section mounts only while it is open. */
export interface SectionProps {
  person: Person;
  chart: BirthChart;
  now: Date;
}
