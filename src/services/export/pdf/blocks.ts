import { sumBy } from 'es-toolkit';

import type { Size } from '../../../domain/geometry';
import { type ColorName, LIGHT_COLORS } from '../../../theme/colors';

const RULE_THICKNESS = 0.6;

export type Pdf = PDFKit.PDFDocument;

/** A measured part of a page, in points. `x` and `y` are its top left corner. */
export interface Block extends Size {
  draw: (pdf: Pdf, x: number, y: number) => void;
}

export function createSpacer(size: Size): Block {
  return { ...size, draw: () => undefined };
}

/** Takes no gap in a stack or a row. */
export const EMPTY_BLOCK = createSpacer({ width: 0, height: 0 });

function removeEmptyBlocks(blocks: Block[]): Block[] {
  return blocks.filter(({ height }) => height > 0);
}

function sumWithGaps(lengths: number[], gap: number): number {
  return Math.max(0, sumBy(lengths, (length) => length + gap) - gap);
}

/** Top to bottom, aligned left. */
export function stackBlocks(blocks: Block[], gap: number): Block {
  const children = removeEmptyBlocks(blocks);
  return {
    width: Math.max(0, ...children.map(({ width }) => width)),
    height: sumWithGaps(
      children.map(({ height }) => height),
      gap,
    ),
    draw(pdf, x, y) {
      let childY = y;
      for (const child of children) {
        child.draw(pdf, x, childY);
        childY += child.height + gap;
      }
    },
  };
}

/** Left to right. */
export function joinBlocks(blocks: Block[], gap: number, align: 'top' | 'center' = 'top'): Block {
  const children = removeEmptyBlocks(blocks);
  const rowHeight = Math.max(0, ...children.map(({ height }) => height));
  return {
    width: sumWithGaps(
      children.map(({ width }) => width),
      gap,
    ),
    height: rowHeight,
    draw(pdf, x, y) {
      let childX = x;
      for (const child of children) {
        child.draw(pdf, childX, align === 'top' ? y : y + (rowHeight - child.height) / 2);
        childX += child.width + gap;
      }
    },
  };
}

/** Left to right, with equal gaps that make the row `rowWidth` wide. */
export function spreadBlocks(blocks: Block[], rowWidth: number): Block {
  const children = removeEmptyBlocks(blocks);
  const freeWidth = rowWidth - sumBy(children, ({ width }) => width);
  return joinBlocks(children, freeWidth / Math.max(1, children.length - 1));
}

export function centerBlock(block: Block, size: Size): Block {
  const offsetX = (size.width - block.width) / 2;
  const offsetY = (size.height - block.height) / 2;
  return { ...size, draw: (pdf, x, y) => block.draw(pdf, x + offsetX, y + offsetY) };
}

export function addBackground(block: Block, color: ColorName, radius: number): Block {
  return {
    ...block,
    draw(pdf, x, y) {
      pdf.roundedRect(x, y, block.width, block.height, radius).fill(LIGHT_COLORS[color]);
      block.draw(pdf, x, y);
    },
  };
}

export function createRule(width: number): Block {
  return {
    width,
    height: RULE_THICKNESS,
    draw: (pdf, x, y) => pdf.rect(x, y, width, RULE_THICKNESS).fill(LIGHT_COLORS.border),
  };
}
