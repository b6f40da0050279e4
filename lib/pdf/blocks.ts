import { html, type Html } from './html';
import { BLOCK_GAP, TEXT_LINE_HEIGHT } from './styles';

/** A part of a report that is never split across pages. */
export interface Block {
  content: Html;
  /** An upper estimate in CSS pixels, from which the pages are filled. */
  height: number;
  startsPage?: boolean;
  staysWithNext?: boolean;
}

export interface PdfFact {
  label: string;
  value: string;
}

/** Characters in a full line of body text on the narrowest page, with room for wrapping. */
const LINE_LENGTH = 104;
/** The same for a table's smaller text. */
const TABLE_LINE_LENGTH = 116;
const FACT_PADDING = 7;
const CELL_PADDING = 3.5;
const SHORT_TITLE_LENGTH = 24;

function estimateTextHeight(text: string, lineLength = LINE_LENGTH): number {
  return Math.max(1, Math.ceil(text.length / lineLength)) * TEXT_LINE_HEIGHT;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The night-sky title of a report's first page. */
export function createBanner({
  brand,
  title,
  lines,
}: {
  brand: string;
  title: string;
  lines: string[];
}): Block {
  const isLong = title.length > SHORT_TITLE_LENGTH;
  return {
    content: html`<div class="banner"><p class="brand">${brand}</p><h1 class="${isLong && 'long'}">${title}</h1>${lines.map((line) => html`<p>${line}</p>`)}</div>`,
    height:
      80 +
      (isLong ? 32 * Math.ceil(title.length / 36) : 48) +
      sumValues(lines.map((line) => estimateTextHeight(line, 80) * 1.2)),
  };
}

export function createHeading(text: string, { startsPage = false } = {}): Block {
  return { content: html`<h2>${text}</h2>`, height: 40, startsPage, staysWithNext: true };
}

export function createParagraph(text: string, { isMuted = false } = {}): Block {
  return {
    content: html`<p class="${isMuted && 'muted'}">${text}</p>`,
    height: estimateTextHeight(text),
  };
}

/** A paragraph with `footnote` in muted text directly below it. */
export function createFootnotedParagraph(text: string, footnote: string): Block {
  return {
    content: html`<p>${text}</p><p class="muted">${footnote}</p>`,
    height: estimateTextHeight(text) + estimateTextHeight(footnote),
  };
}

export function createNote(text: string): Block {
  return {
    content: html`<p class="note">${text}</p>`,
    height: 20 + estimateTextHeight(text, LINE_LENGTH - 5),
  };
}

/** Terms with their meanings, one to a line. */
export function createKey(entries: readonly PdfFact[]): Block {
  return {
    content: html`${entries.map(({ label, value }) => html`<p class="muted"><b>${label}</b> · ${value}</p>`)}`,
    height: sumValues(entries.map(({ label, value }) => estimateTextHeight(`${label} · ${value}`))),
  };
}

/** A titled passage, with `aside` at the right of the title and `footnote` in muted text below. */
export function createEntry({
  title,
  aside = '',
  paragraphs,
  footnote,
}: {
  title: string;
  aside?: string;
  paragraphs: string[];
  footnote?: string;
}): Block {
  const texts = [title + aside, ...paragraphs, ...(footnote ? [footnote] : [])];
  return {
    content: html`<div class="entry-title"><h3>${title}</h3><span class="muted">${aside}</span></div>${paragraphs.map((text) => html`<p>${text}</p>`)}${footnote && html`<p class="muted">${footnote}</p>`}`,
    height: sumValues(texts.map((text) => estimateTextHeight(text))),
  };
}

/** Labels and values in two columns. */
export function createFactGrid(facts: readonly PdfFact[]): Block {
  const rowHeights = splitIntoChunks(facts, 2).map(
    (pair) =>
      FACT_PADDING +
      Math.max(...pair.map(({ label, value }) => estimateTextHeight(label + value, 44))),
  );
  return {
    content: html`<dl>${facts.map(({ label, value }) => html`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`,
    height: sumValues(rowHeights),
  };
}

/** A table is never split, so it must fit on one page. */
export function createTable(
  columns: readonly string[],
  rows: readonly (readonly string[])[],
  { hasEqualColumns = false } = {},
): Block {
  const estimateRowHeight = (cells: readonly string[]) =>
    hasEqualColumns
      ? Math.max(...cells.map((cell) => estimateTextHeight(cell, TABLE_LINE_LENGTH / cells.length)))
      : estimateTextHeight(cells.join('    '));
  const rowHeights = [columns, ...rows].map((cells) => CELL_PADDING + estimateRowHeight(cells));
  return {
    content: html`<table class="${hasEqualColumns && 'equal'}"><thead><tr>${columns.map((column) => html`<th>${column}</th>`)}</tr></thead><tbody>${rows.map((cells) => html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`)}</tbody></table>`,
    height: sumValues(rowHeights),
  };
}

/** `picture` is a square SVG without a size of its own. Two of the default size fill a row. */
export function createFigure(caption: string, picture: Html, size = 316): Block {
  return {
    content: html`<figure style="width: ${size}px; margin: 0 auto"><figcaption>${caption}</figcaption>${picture}</figure>`,
    height: size + 4 + estimateTextHeight(caption, size / 8),
  };
}

/** Keeps `blocks` together on one page. */
export function createGroup(blocks: readonly Block[]): Block {
  return {
    content: html`${blocks.map(({ content }) => html`<div class="block">${content}</div>`)}`,
    height: sumValues(blocks.map(({ height }) => height + BLOCK_GAP)),
  };
}

/** Sets narrow blocks side by side. */
export function createColumns(blocks: readonly Block[], columnCount = blocks.length): Block {
  return {
    content: html`<div class="columns" style="grid-template-columns: repeat(${columnCount}, 1fr)">${blocks.map(({ content }) => html`<div>${content}</div>`)}</div>`,
    height: Math.max(...blocks.map(({ height }) => height)),
  };
}
