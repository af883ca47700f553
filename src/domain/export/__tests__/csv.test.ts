import { formatCsv, getDecimalSeparator } from '../csv';

const formatCell = (value: string | number | null) => formatCsv([[value]], '.').slice(1, -2);

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['a', null, 1], ['b']], '.')).toBe('\uFEFF"a",,1\r\n"b"\r\n');
});

it('keeps quotes, delimiters and line breaks inside their cell', () => {
  expect(formatCell('3" pipe, a;b\nc')).toBe('"3"" pipe, a;b\nc"');
});

it.each(['=1+1', '+44 117', '-Kitchen', '@SUM(A1)', '\t=1', ' =1', '＝1', '=A1\nB'])(
  'keeps the formula %j as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

it.each(['007', '1-2', '3/4', '12e5'])('keeps the number or date %j as text', (text) => {
  expect(formatCell(text)).toBe(`"'${text}"`);
});

it('writes a negative number as a number', () => {
  expect(formatCell(-0.31789)).toBe('-0.31789');
});

it('uses semicolons and decimal commas in a locale whose Excel expects them', () => {
  expect(formatCsv([['a', -2.5]], getDecimalSeparator(['es-ES']))).toBe('\uFEFF"a";-2,5\r\n');
});
