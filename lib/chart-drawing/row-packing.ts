import { findSpan, type Box, type Span } from './geometry';
import type { Cell } from './frames';

/** The clear space between a label and a line or the sign. */
const PADDING = 2.5;
const COLUMN_GAP = 4;
const VERTICAL_STEP = 2;
const MAX_VERTICAL_SHIFT = 60;

function findFreeSpan({ polygon, signBox }: Cell, top: number, bottom: number): Span {
  const upperSpan = findSpan(polygon, top - PADDING / 2);
  const lowerSpan = findSpan(polygon, bottom + PADDING / 2);
  const left = Math.max(upperSpan.left, lowerSpan.left) + PADDING;
  const right = Math.min(upperSpan.right, lowerSpan.right) - PADDING;
  if (top >= signBox.y + signBox.height || bottom <= signBox.y) return { left, right };

  const signLeft = signBox.x - PADDING;
  const signRight = signBox.x + signBox.width + PADDING;
  return signLeft - left > right - signRight
    ? { left, right: Math.min(right, signLeft) }
    : { left: Math.max(left, signRight), right };
}

function fillRows(
  cell: Cell,
  widths: readonly number[],
  height: number,
  firstTop: number,
  columnLimit: number,
): Box[] | null {
  const boxes: Box[] = [];
  for (let top = firstTop; boxes.length < widths.length; top += height) {
    const { left, right } = findFreeSpan(cell, top, top + height);
    const rowWidths: number[] = [];
    let rowWidth = -COLUMN_GAP;
    for (const width of widths.slice(boxes.length, boxes.length + columnLimit)) {
      if (rowWidth + COLUMN_GAP + width > right - left) break;
      rowWidth += COLUMN_GAP + width;
      rowWidths.push(width);
    }
    if (rowWidths.length === 0) return null;

    let x = Math.min(Math.max(cell.anchor.x - rowWidth / 2, left), right - rowWidth);
    for (const width of rowWidths) {
      boxes.push({ x, y: top, width, height });
      x += width + COLUMN_GAP;
    }
  }
  return boxes;
}

/**
 * Arranges labels of the given `widths` in rows inside `cell`, in order, with as few columns and
 * as near the anchor as possible. Returns null when they do not fit.
 */
export function packRows(cell: Cell, widths: readonly number[], height: number): Box[] | null {
  for (let columnLimit = 1; columnLimit <= widths.length; columnLimit += 1) {
    const centeredTop = cell.anchor.y - (Math.ceil(widths.length / columnLimit) * height) / 2;
    for (let shift = 0; shift <= MAX_VERTICAL_SHIFT; shift += VERTICAL_STEP) {
      const boxes =
        fillRows(cell, widths, height, centeredTop - shift, columnLimit) ??
        fillRows(cell, widths, height, centeredTop + shift, columnLimit);
      if (boxes) return boxes;
    }
  }
  return null;
}
