import { ASHA, ROHAN } from '@/test/people';
import { createReading } from '@/test/readings';
import { findCurrentReading, getReadingAccess, isOutdated } from './reading-status';

const COUPLE = { kind: 'compatibility', person: ASHA, partner: ROHAN };
const REPORT = createReading({
  kind: 'compatibility',
  partnerId: ROHAN.id,
  partnerBirthDetailsVersion: 1,
  periodEnd: null,
});

function createFamilyEntitlement(usage) {
  return {
    limits: { ownReadings: true, readings: 20, compatibilityReports: 1 },
    usage: { readings: 0, compatibilityReports: 0, ...usage },
    unlocks: [],
  };
}

describe('getReadingAccess', () => {
  it("counts a second compatibility report against the month's readings", () => {
    const entitlement = createFamilyEntitlement({ compatibilityReports: 1, readings: 5 });
    expect(getReadingAccess(entitlement, COUPLE)).toEqual({
      type: 'counted',
      counter: 'readings',
      remainingCount: 15,
    });
  });

  it("locks an added person's reading when the month's readings are used", () => {
    const entitlement = createFamilyEntitlement({ readings: 20 });
    expect(getReadingAccess(entitlement, { kind: 'natal', person: ROHAN })).toEqual({
      type: 'locked',
      feature: 'addedPersonReadings',
    });
  });
});

describe('findCurrentReading', () => {
  const weekly = createReading({ kind: 'weekly', periodEnd: '2027-01-16' });
  const request = { kind: 'weekly', person: ASHA };

  it('finds a reading on its last day', () => {
    expect(findCurrentReading([weekly], request, '2027-01-16')).toBe(weekly);
  });

  it('skips a reading after its last day', () => {
    expect(findCurrentReading([weekly], request, '2027-01-17')).toBeUndefined();
  });

  it("finds a couple's report in either order", () => {
    const swapped = { ...COUPLE, person: ROHAN, partner: ASHA };
    expect(findCurrentReading([REPORT], swapped, '2030-01-01')).toBe(REPORT);
  });
});

it("marks a report as outdated when the partner's details change", () => {
  expect(isOutdated(REPORT, [ASHA, { ...ROHAN, birthDetailsVersion: 2 }])).toBe(true);
});
