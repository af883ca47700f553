// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE = /^\d[\d\s.,:/%e+-]*$/i;

export type CsvValue = string | number | null;
export type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(languageTags: string[]): DecimalSeparator {
  return new Intl.NumberFormat(languageTags).format(0.5).includes(',') ? ',' : '.';
}

/** A leading apostrophe stops a spreadsheet from evaluating or converting the text. */
function formatText(text: string): string {
  const prefix = FORMULA_START.test(text) || NUMBER_OR_DATE.test(text) ? "'" : '';
  return `"${prefix}${text.replaceAll('"', '""')}"`;
}

function formatValue(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'string'
    ? formatText(value)
    : String(value).replace('.', decimalSeparator);
}

/** Where numbers have a decimal comma, Excel splits columns at semicolons only. */
export function formatCsv(rows: CsvValue[][], decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const lines = rows.map((row) =>
    row.map((value) => formatValue(value, decimalSeparator)).join(delimiter),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
