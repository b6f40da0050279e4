import type { Person } from '../api/people';
import type { ReadingInput } from '../api/readings';
import { computeBirthChart } from '../jyotish/birth-chart';
import { computeMatch } from '../jyotish/match/match';
import { buildChartSnapshot, buildMatchSnapshot } from '../jyotish/snapshot';
import type { SnapshotDay } from '../jyotish/snapshot-periods';
import { toBirthDetails } from '../people/person';

/** The readings about one person that a plan includes. */
export const PERSONAL_REPORT_KINDS = ['natal', 'weekly', 'yearAhead'] as const;

/** Which reading, and for whom. In a compatibility report `person` is the bride. */
export type ReadingRequest =
  | { kind: (typeof PERSONAL_REPORT_KINDS)[number]; person: Person; partner?: undefined }
  | { kind: 'compatibility'; person: Person; partner: Person };

export function listRequestPeople({ person, partner }: ReadingRequest): Person[] {
  return partner ? [person, partner] : [person];
}

function buildPersonInput(person: Person, day: SnapshotDay) {
  const { id, birthDetailsVersion, gender } = person;
  const chart = computeBirthChart(toBirthDetails(person));
  return {
    chart,
    input: { id, birthDetailsVersion, snapshot: buildChartSnapshot({ chart, gender, ...day }) },
  };
}

export function buildDailyInput(person: Person, day: SnapshotDay): ReadingInput {
  return { kind: 'daily', person: buildPersonInput(person, day).input };
}

export function buildReadingInput(request: ReadingRequest, day: SnapshotDay): ReadingInput {
  const person = buildPersonInput(request.person, day);
  if (request.kind !== 'compatibility') return { kind: request.kind, person: person.input };

  const partner = buildPersonInput(request.partner, day);
  const match = buildMatchSnapshot(computeMatch({ bride: person.chart, groom: partner.chart }));
  return { kind: request.kind, person: person.input, partner: partner.input, match };
}
