import { en } from '../lib/i18n/en';
import { renderStorePages } from './store-pages';

const pages = renderStorePages({ operatorName: 'A & <B>', supportEmail: 'help@example.com' });

test("the privacy page holds the app's own notice", () => {
  const page = pages.find(({ path }) => path === 'en/privacy.html');

  expect(page?.markup).toContain(en.settings.notices.privacy.photos.text);
});

describe.each(pages)('$path', ({ markup }) => {
  test('has no unfilled placeholder', () => {
    expect(markup).not.toContain('%{');
  });

  test("holds the operator's name as escaped text", () => {
    expect(markup).toContain('A &#38; &#60;B&#62;');
  });
});
