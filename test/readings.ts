import type { Reading } from '@/lib/api/readings';
import { ASHA } from './people';

export function createReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    kind: 'natal',
    personId: ASHA.id,
    partnerId: null,
    birthDetailsVersion: 1,
    partnerBirthDetailsVersion: null,
    periodStart: '2027-01-10',
    periodEnd: '2027-02-08',
    createdAt: '2027-01-10T04:00:00Z',
    headline: { en: 'Virgo rising', hi: 'कन्या लग्न' },
    body: {
      version: 1,
      days: [],
      sections: [
        {
          key: 'work',
          tone: 'supportive',
          paragraphs: [
            {
              text: { en: 'You make things clear.', hi: 'उलझी बात साफ़ करना आपकी ख़ूबी है।' },
              sources: [
                {
                  type: 'lordship',
                  planet: 'mercury',
                  house: 10,
                  lordHouse: 11,
                  reference: 'ascendant',
                },
              ],
            },
          ],
        },
      ],
    },
    ...overrides,
  };
}
