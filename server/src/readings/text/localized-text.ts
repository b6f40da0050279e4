import type { LocalizedText } from '../source-schemas.js';

export type TextValues = Record<string, LocalizedText | string | number>;

export function text(en: string, hi: string): LocalizedText {
  return { en, hi };
}

function mapLanguages(createText: (language: keyof LocalizedText) => string): LocalizedText {
  return { en: createText('en'), hi: createText('hi') };
}

/**
 * Replaces each `{name}` in one pass, so that braces in a person's name stay text. `{Name}` takes
 * the same value with a capital first letter.
 */
export function fillText(template: LocalizedText, values: TextValues): LocalizedText {
  return mapLanguages((language) =>
    template[language].replaceAll(/\{(\w)(\w*)\}/g, (_match, initial: string, rest: string) => {
      const name = initial.toLowerCase() + rest;
      const value = values[name];
      if (value === undefined) throw new RangeError(`values has no entry for placeholder ${name}`);
      const filled = typeof value === 'object' ? value[language] : String(value);
      return name.startsWith(initial) ? filled : filled.charAt(0).toUpperCase() + filled.slice(1);
    }),
  );
}

/** Skips the sentences that a condition left out. */
export function joinSentences(
  ...sentences: (LocalizedText | false | null | undefined)[]
): LocalizedText {
  return mapLanguages((language) =>
    sentences.flatMap((sentence) => (sentence ? [sentence[language]] : [])).join(' '),
  );
}

const AND = text(' and ', ' और ');

export function joinList(items: readonly LocalizedText[]): LocalizedText {
  return mapLanguages((language) => {
    const words = items.map((item) => item[language]);
    const lastWord = words.pop() ?? '';
    return words.length === 0 ? lastWord : words.join(', ') + AND[language] + lastWord;
  });
}

function defineDateFormat(options: Intl.DateTimeFormatOptions) {
  const formats = {
    en: new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' }),
    hi: new Intl.DateTimeFormat('hi-IN', { ...options, timeZone: 'UTC' }),
  };
  return (date: string) => mapLanguages((language) => formats[language].format(new Date(date)));
}

export const formatDate = defineDateFormat({ day: 'numeric', month: 'long', year: 'numeric' });
export const formatMonth = defineDateFormat({ month: 'long', year: 'numeric' });
export const formatWeekday = defineDateFormat({ weekday: 'long' });
