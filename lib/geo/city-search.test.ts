import fc from 'fast-check';

import { createRange } from '../collections';
import { DEFAULT_CITY } from './city';
import { findNearestCity, getCityById, searchCities } from './city-search';
import { findRowIndex, getScaledCoordinates, readCity } from './city-table';
import table from './generated/city-table.json';
import { isTimeZoneName } from './time-zone';

function describeFirstResult(query) {
  const [city] = searchCities(query);
  return `${city.name}, ${city.state}`;
}

describe('searchCities', () => {
  test.each([
    ['Bombay', 'Mumbai, Maharashtra'],
    ['allahabad ', 'Prayagraj, Uttar Pradesh'],
    ['Gurgaon', 'Gurugram, Haryana'],
    ['Banaras', 'Varanasi, Uttar Pradesh'],
    ['Baroda', 'Vadodara, Gujarat'],
    ['इलाहाबाद', 'Prayagraj, Uttar Pradesh'],
  ])('finds the former name %j', (query, expected) => {
    expect(describeFirstResult(query)).toBe(expected);
  });

  test.each([
    ['वाराणसी', 'Varanasi, Uttar Pradesh'],
    ['गुड़गांव', 'Gurugram, Haryana'],
    ['फुलेरा', 'Phulera, Rajasthan'],
    ['खगड़िया', 'Khagaria, Bihar'],
    ['झालावाड़', 'Jhalawar, Rajasthan'],
  ])('finds the Devanagari name %j', (query, expected) => {
    expect(describeFirstResult(query)).toBe(expected);
  });

  test.each([
    ['Aurangabad, Bihar', 'Aurangabad, Bihar'],
    ['aurangabad bihar', 'Aurangabad, Bihar'],
    ['Hamirpur H.P.', 'Hamirpur, Himachal Pradesh'],
    ['Fatehpur, Distt. Sikar', 'Fatehpur, Rajasthan'],
    ['बिलासपुर, हिमाचल', 'Bilaspur, Himachal Pradesh'],
    ['london canada', 'London, Ontario'],
    ['New Delhi, India', 'New Delhi, Delhi'],
    ['Jaipur, Rajastan', 'Jaipur, Rajasthan'],
  ])('reads the region in %j', (query, expected) => {
    expect(describeFirstResult(query)).toBe(expected);
  });

  test.each([
    ['luck', 'Lucknow'],
    ['जय', 'Jaipur'],
    ['new yo', 'New York City'],
    ['sao paulo', 'São Paulo'],
    ['Banglore', 'Bengaluru'],
    ['Hydrabad', 'Hyderabad'],
    ['Dehli', 'Delhi'],
    ['Jsipur', 'Jaipur'],
  ])('finds the prefix or misspelling %j', (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
  });

  test('ranks India before a namesake abroad', () => {
    const countries = searchCities('Hyderabad', 2).map((city) => city.country);
    expect(countries).toEqual(['India', 'Pakistan']);
  });

  test('ranks a metropolis abroad before Indian hamlets of its name', () => {
    expect(searchCities('Dubai')[0].tzName).toBe('Asia/Dubai');
  });

  test('ranks namesakes by population', () => {
    expect(describeFirstResult('Gorakhpur')).toBe('Gorakhpur, Uttar Pradesh');
  });

  test('returns the district, Hindi names and location', () => {
    expect(searchCities('Varanasi')[0]).toMatchObject({
      id: '1253405',
      district: 'Varanasi',
      hindiName: 'वाराणसी',
      hindiState: 'उत्तर प्रदेश',
      tzName: 'Asia/Kolkata',
      latitude: expect.closeTo(25.32, 1),
      longitude: expect.closeTo(83.01, 1),
    });
  });

  test.each(['', ' , ', '🙂', 'xqzw', 'q'.repeat(100_000)])('finds nothing in case %#', (query) => {
    expect(searchCities(query)).toEqual([]);
  });

  test('returns at most `limit` distinct cities for any text', () => {
    const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,ऀ-ॿ]{1,8}$/));
    const property = fc.property(queries, (query) => {
      const ids = searchCities(query, 5).map((city) => city.id);
      expect(ids.length).toBeLessThanOrEqual(5);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('findNearestCity', () => {
  test.each([
    [26.49, 74.55, 'Pushkar'],
    [-33.8679, 151.2073, 'Sydney'],
    [-16.5, -179.99, 'Labasa'],
  ])('at %d, %d finds %s', (latitude, longitude, expectedName) => {
    expect(findNearestCity({ latitude, longitude }).name).toBe(expectedName);
  });

  test('rejects a latitude that is not a number', () => {
    expect(() => findNearestCity({ latitude: NaN, longitude: 0 })).toThrow(RangeError);
  });
});

describe('getCityById', () => {
  test.each(['Mumbai', 'Yercaud'])('returns the search result for %s', (name) => {
    const [city] = searchCities(name);
    expect(getCityById(city.id)).toEqual(city);
  });

  test('returns null for an unknown id', () => {
    expect(getCityById('125')).toBeNull();
  });
});

describe('the city table', () => {
  test('agrees with DEFAULT_CITY', () => {
    expect(readCity(findRowIndex(DEFAULT_CITY.id))).toEqual(DEFAULT_CITY);
  });

  test('holds only ASCII characters', () => {
    expect(/[^\n -~]/.test(Object.values(table).join(''))).toBe(false);
  });

  test('uses only known time zones', () => {
    const cities = createRange(getScaledCoordinates().length / 2).map(readCity);
    const tzNames = [...new Set(cities.map((city) => city.tzName))];
    expect(tzNames.filter((tzName) => !isTimeZoneName(tzName))).toEqual([]);
  });
});
