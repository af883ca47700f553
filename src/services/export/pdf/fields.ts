import { sumBy } from 'es-toolkit';

import { type Block, createRule, joinBlocks, stackBlocks } from './blocks';
import type { LayoutContext } from './Report';
import { TEXT_STYLES, type TextStyle } from './textStyles';

const LABEL_WIDTH = 58;
/** Narrower than this, a label and a capture's file name do not fit side by side. */
const MIN_TABLE_WIDTH = 235;
const MAX_VALUE_LINE_COUNT = 4;
const MIN_COLUMN_GAP = 20;
const MAX_COLUMN_GAP = 72;
const MAX_COLUMN_WIDTH = 180;

/** A field with an empty value is left out. */
export interface Field {
  label: string;
  value: string;
}

function removeEmptyFields(fields: Field[]): Field[] {
  return fields.filter(({ value }) => value !== '');
}

async function layOutStackedField(
  { typesetText }: LayoutContext,
  field: Field,
  valueStyle: TextStyle,
  width: number,
): Promise<Block> {
  const label = await typesetText(field.label, TEXT_STYLES.smallMuted, width);
  const value = await typesetText(field.value, valueStyle, width, MAX_VALUE_LINE_COUNT);
  return stackBlocks([label, value], 1);
}

async function layOutInlineField(
  { typesetText }: LayoutContext,
  field: Field,
  width: number,
): Promise<Block> {
  const label = await typesetText(field.label, TEXT_STYLES.bodyMuted, LABEL_WIDTH);
  const valueWidth = width - LABEL_WIDTH;
  const value = await typesetText(field.value, TEXT_STYLES.body, valueWidth, MAX_VALUE_LINE_COUNT);
  return joinBlocks([{ ...label, width: LABEL_WIDTH }, value], 0);
}

/** One field a row, each under a rule. */
export async function layOutFieldTable(
  layout: LayoutContext,
  fields: Field[],
  width: number,
): Promise<Block> {
  const rows = await Promise.all(
    removeEmptyFields(fields).map((field) =>
      width < MIN_TABLE_WIDTH
        ? layOutStackedField(layout, field, TEXT_STYLES.body, width)
        : layOutInlineField(layout, field, width),
    ),
  );
  return stackBlocks(
    rows.flatMap((row) => [createRule(width), row]),
    7,
  );
}

/** One field a column. Long values wrap until the columns fit `width`. */
export async function layOutFieldColumns(
  layout: LayoutContext,
  fields: Field[],
  valueStyle: TextStyle,
  width: number,
  maxColumnWidth = MAX_COLUMN_WIDTH,
): Promise<Block> {
  const columns = await Promise.all(
    removeEmptyFields(fields).map((field) =>
      layOutStackedField(layout, field, valueStyle, maxColumnWidth),
    ),
  );
  const gap = (width - sumBy(columns, (column) => column.width)) / Math.max(1, columns.length - 1);
  return gap < MIN_COLUMN_GAP
    ? layOutFieldColumns(layout, fields, valueStyle, width, maxColumnWidth - MIN_COLUMN_GAP)
    : joinBlocks(columns, Math.min(gap, MAX_COLUMN_GAP));
}
