// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
// A spreadsheet that expects another delimiter ignores the quotes, and starts a cell here.
const DELIMITER_BEFORE_FORMULA = /[,;\t\r\n](?="*[=+\-@])/g;

// The words that a spreadsheet in English or Spanish reads as a value, or as part of one.
const BOOLEAN = /^(true|false|verdadero|falso)$/i;
const EXPONENT_OR_MERIDIEM = /^(e|am|pm)$/i;
const ENGLISH_MONTH =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/i;
const SPANISH_MONTH =
  /^(ene(ro)?|febrero|marzo|abr(il)?|mayo|junio|julio|ago(sto)?|septiembre|octubre|noviembre|dic(iembre)?)$/i;

export type CsvValue = string | number | null;
export type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(languageTags: string[]): DecimalSeparator {
  return new Intl.NumberFormat(languageTags).format(0.5).includes(',') ? ',' : '.';
}

function isNumberOrDate(text: string): boolean {
  const words = text.match(/\p{L}+/gu) ?? [];
  const patterns = [EXPONENT_OR_MERIDIEM, ENGLISH_MONTH, SPANISH_MONTH];
  return /\d/.test(text) && words.every((word) => patterns.some((pattern) => pattern.test(word)));
}

/** A leading apostrophe stops a spreadsheet from evaluating or converting the text. */
function formatText(text: string): string {
  const prefix = FORMULA_START.test(text) || BOOLEAN.test(text) || isNumberOrDate(text) ? "'" : '';
  const escapedText = text.replace(DELIMITER_BEFORE_FORMULA, "$&'").replaceAll('"', '""');
  return `"${prefix}${escapedText}"`;
}

function formatNumber(value: number, decimalSeparator: DecimalSeparator): string {
  // A spreadsheet with the other separator would read exactly three decimals as thousands.
  const digits = String(value).replace(/\.\d{3}$/, '$&0');
  // The quotes keep a decimal comma in its cell when an import splits at commas too.
  return decimalSeparator === ',' ? `"${digits.replace('.', ',')}"` : digits;
}

function formatValue(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'string' ? formatText(value) : formatNumber(value, decimalSeparator);
}

/** Where numbers have a decimal comma, Excel splits columns at semicolons only. */
export function formatCsv(rows: CsvValue[][], decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const lines = rows.map((row) =>
    row.map((value) => formatValue(value, decimalSeparator)).join(delimiter),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
