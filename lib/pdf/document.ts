import type { Formatter } from '../i18n/formatter';
import { createGroup, type Block } from './blocks';
import { html } from './html';
import { BLOCK_GAP, PAGE_BODY_HEIGHT, STYLES } from './styles';

export interface PdfDocument {
  fileName: string;
  html: string;
}

/** The print views of phones cannot number pages, so the pages are made here. */
export function paginateBlocks(blocks: readonly Block[]): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = 0;
  blocks.forEach((block, index) => {
    const nextHeight = block.staysWithNext ? BLOCK_GAP + (blocks[index + 1]?.height ?? 0) : 0;
    if (
      page.length > 0 &&
      (block.startsPage || usedHeight + block.height + nextHeight > PAGE_BODY_HEIGHT)
    ) {
      pages.push(page);
      page = [];
      usedHeight = 0;
    }
    page.push(block);
    usedHeight += block.height + BLOCK_GAP;
  });
  return [...pages, page];
}

/** Returns an A4 document with `title` and the page number at the foot of each page. */
export function renderDocument(
  { t, language }: Formatter,
  title: string,
  blocks: readonly Block[],
): string {
  const pages = paginateBlocks(blocks).map(
    (page, index, { length: pageCount }) =>
      html`<section class="page"><main>${createGroup(page).content}</main><footer><span>${t('common.appName')} · ${title}</span><span>${t('pdf.pageNumber', { number: index + 1, total: pageCount })}</span></footer></section>`,
  );
  return html`<!doctype html><html lang="${language}"><head><meta charset="utf-8" /><title>${title}</title><style>${STYLES}</style></head><body>${pages}</body></html>`
    .markup;
}
