/** 60 Devanagari characters take 180 of the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 60;

/** Joins the letters and digits of `parts` with hyphens, as in `Kundli-Asha-Verma.pdf`. */
export function createPdfFileName(...parts: string[]): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Tararekha'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.pdf`;
}
