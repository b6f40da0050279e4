import type { Person } from '@/lib/api/people';

export const ASHA: Person = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Asha Verma',
  gender: 'female',
  birthDate: '1992-08-14',
  birthTime: '09:20',
  timeKnown: true,
  placeName: 'Jaipur, Rajasthan',
  hindiPlaceName: 'जयपुर, राजस्थान',
  lat: 26.9196,
  lon: 75.7878,
  tzName: 'Asia/Kolkata',
  utcOffsetMinutes: 330,
  chartStyle: 'north',
  isSelf: true,
  birthDetailsVersion: 1,
};

export const ROHAN: Person = {
  ...ASHA,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Rohan Mehta',
  gender: 'male',
  birthDate: '1990-03-14',
  birthTime: '17:45',
  placeName: 'Pune, Maharashtra',
  hindiPlaceName: 'पुणे, महाराष्ट्र',
  lat: 18.5196,
  lon: 73.8554,
  isSelf: false,
};

export const UNKNOWN_TIME = { birthTime: null, timeKnown: false };
