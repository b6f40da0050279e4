import { ASHA } from '@/test/people';
import { createFormValues, createTownValues, parsePersonForm } from './person-form';

const NOW = new Date('2027-01-10T06:00Z');
const NEW_YORK = createTownValues({
  placeName: 'New York',
  hindiPlaceName: null,
  lat: 40.71,
  lon: -74.01,
  tzName: 'America/New_York',
});

function parseForm(changes, isSelf = true) {
  const values = { ...createFormValues(ASHA), chosenOffsetMinutes: null, ...changes };
  return parsePersonForm(values, isSelf, NOW);
}

function listErrorKeys(changes, isSelf = true) {
  return Object.values(parseForm(changes, isSelf).errors);
}

test('an empty form reports every missing field at once', () => {
  expect(listErrorKeys(createFormValues())).toEqual([
    'nameRequired',
    'genderRequired',
    'dateRange',
    'timeRequired',
    'placeRequired',
  ]);
});

test('stray spaces in a name are removed', () => {
  expect(parseForm({ name: '  Asha   Verma ' }).input.name).toBe('Asha Verma');
});

test('a name of 81 characters is refused', () => {
  expect(listErrorKeys({ name: 'a'.repeat(81) })).toEqual(['nameTooLong']);
});

test('a birth in India in 1943 takes war time', () => {
  expect(parseForm({ birthDate: '1943-05-01' }).input.utcOffsetMinutes).toBe(390);
});

test('an unknown time discards a time that was picked earlier', () => {
  expect(parseForm({ isTimeUnknown: true }).input.birthTime).toBeNull();
});

test('the account holder must be an adult', () => {
  expect(listErrorKeys({ birthDate: '2009-01-11' })).toEqual(['underage']);
});

test('an added person may be born today', () => {
  expect(listErrorKeys({ birthDate: '2027-01-10' }, false)).toEqual([]);
});

test('a birth date in the future is refused', () => {
  expect(listErrorKeys({ birthDate: '2027-01-11' }, false)).toEqual(['dateRange']);
});

test.each([
  ['repeated', '1990-10-28', '01:30'],
  ['skipped', '1990-04-01', '02:30'],
])('a %s local time needs a choice of clock', (_kind, birthDate, birthTime) => {
  expect(listErrorKeys({ ...NEW_YORK, birthDate, birthTime })).toEqual(['clockRequired']);
});

test('the chosen clock of a repeated time is saved', () => {
  const changes = {
    ...NEW_YORK,
    birthDate: '1990-10-28',
    birthTime: '01:30',
    chosenOffsetMinutes: -300,
  };
  expect(parseForm(changes).input.utcOffsetMinutes).toBe(-300);
});

test('a manual offset overrides the zone', () => {
  expect(parseForm({ isManual: true, utcOffset: '+4:51' }).input.utcOffsetMinutes).toBe(291);
});

test('an offset of 5.30 is reported as ambiguous', () => {
  expect(listErrorKeys({ isManual: true, utcOffset: '5.30' })).toEqual(['offsetAmbiguous']);
});

test('coordinates without a town take the zone of the nearest city', () => {
  const changes = {
    town: null,
    isManual: true,
    placeName: 'Dhulikhel',
    latitude: '27°37′N',
    longitude: '85°33′E',
  };
  expect(parseForm(changes).input).toMatchObject({
    tzName: 'Asia/Kathmandu',
    utcOffsetMinutes: 345,
  });
});

test('a saved manual offset survives opening and saving the form', () => {
  const values = createFormValues({ ...ASHA, utcOffsetMinutes: -200 });
  expect(parseForm(values).input.utcOffsetMinutes).toBe(-200);
});
