import fc from 'fast-check';
import { FORMATTERS } from '../i18n/formatter';
import { createHeading, createParagraph } from './blocks';
import { paginateBlocks, renderDocument } from './document';
import { createPdfFileName } from './file-name';
import { PAGE_BODY_HEIGHT } from './styles';

const HOSTILE_NAME = '<b>A & "B"</b>/..';

test('markup in a name is escaped', () => {
  const markup = renderDocument(FORMATTERS.en, HOSTILE_NAME, [createParagraph(HOSTILE_NAME)]);
  expect(markup).toContain('&#60;b&#62;A &#38; &#34;B&#34;&#60;/b&#62;/..');
  expect(markup).not.toContain('<b>');
});

test.each([
  [HOSTILE_NAME, 'Kundli-b-A-B-b.pdf'],
  ['आशा वर्मा', 'Kundli-आशा-वर्मा.pdf'],
])('the name %s gives the file name %s', (name, expectedFileName) => {
  expect(createPdfFileName('Kundli', name)).toBe(expectedFileName);
});

describe('pagination', () => {
  const sectionsArbitrary = fc.array(fc.integer({ min: 1, max: 3000 }), {
    minLength: 1,
    maxLength: 30,
  });

  function checkPages(checkPage) {
    const property = fc.property(sectionsArbitrary, (lengths) => {
      const blocks = lengths.flatMap((length) => [
        createHeading('Title'),
        createParagraph('x'.repeat(length)),
      ]);
      return paginateBlocks(blocks).every(checkPage);
    });
    fc.assert(property, { seed: 11 });
  }

  test('no page is filled past its height', () => {
    checkPages((page) => page.reduce((total, { height }) => total + height, 0) <= PAGE_BODY_HEIGHT);
  });

  test('no page ends with a heading', () => {
    checkPages((page) => !page.at(-1).staysWithNext);
  });
});
