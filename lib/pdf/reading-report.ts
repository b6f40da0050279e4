import type { Person } from '../api/people';
import type { CitedParagraph, Reading } from '../api/readings';
import { formatReadingPeriod } from '../i18n/descriptions/reading';
import { labelSources } from '../i18n/descriptions/source';
import type { Formatter } from '../i18n/formatter';
import { formatBirthSummary, getFirstName } from '../people/person';
import { isOutdated } from '../readings/reading-status';
import { createBanner, createFootnotedParagraph, createHeading, createNote } from './blocks';
import { renderDocument, type PdfDocument } from './document';
import { createPdfFileName } from './file-name';

/** `people` is the reading's person, or its bride and groom. */
export function createReadingReport(
  formatter: Formatter,
  reading: Reading,
  people: readonly Person[],
): PdfDocument {
  const { t, language } = formatter;
  const kindTitle = t(`readings.kinds.${reading.kind}.title`);
  const names = people.map(getFirstName);
  const [bride, groom] = names;
  const hasEarlierDetails = isOutdated(reading, people);

  function createCitedParagraph({ text, sources }: CitedParagraph) {
    const labels = [...labelSources(formatter, sources, { bride, groom }).keys()];
    return createFootnotedParagraph(
      text[language],
      t('readings.basedOn', { sources: labels.join(' · ') }),
    );
  }

  const blocks = [
    createBanner({
      brand: `${t('common.appName')} · ${kindTitle}`,
      title: reading.headline[language],
      lines: [
        ...people.flatMap((person) =>
          hasEarlierDetails ? [person.name] : [person.name, formatBirthSummary(person, formatter)],
        ),
        formatReadingPeriod(formatter, reading),
      ],
    }),
    ...(hasEarlierDetails ? [createNote(t('readings.outdated.message'))] : []),
    ...reading.body.sections.flatMap(({ key, paragraphs }) => [
      createHeading(t(`readings.sections.${key}`)),
      ...paragraphs.map(createCitedParagraph),
    ]),
    createNote(t('common.disclaimer')),
  ];
  return {
    fileName: createPdfFileName(kindTitle, ...names),
    html: renderDocument(formatter, `${kindTitle} · ${formatter.formatList(names)}`, blocks),
  };
}
