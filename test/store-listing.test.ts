import en from '@/store/listing/en.json';
import hi from '@/store/listing/hi.json';

/** The stricter of App Store Connect's and Play Console's limits, in characters. */
const MAX_LENGTHS = { name: 30, subtitle: 30, shortDescription: 80, promotionalText: 170 };

describe.each([
  ['en', en],
  ['hi', hi],
])('the %s listing', (_language, listing) => {
  test.each(Object.entries(MAX_LENGTHS))('%s has at most %i characters', (field, maxLength) => {
    expect(listing[field].length).toBeLessThanOrEqual(maxLength);
  });

  test('the description has at most 4,000 characters', () => {
    expect(listing.description.join('\n\n').length).toBeLessThanOrEqual(4000);
  });

  test('the keywords have at most 100 bytes', () => {
    expect(Buffer.byteLength(listing.keywords)).toBeLessThanOrEqual(100);
  });
});
