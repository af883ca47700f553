import { formatCsv, getDecimalSeparator } from '../csv';

const formatCell = (value: string | number | null) => formatCsv([[value]], '.').slice(1, -2);

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['a', null, 1], ['b']], '.')).toBe('\uFEFF"a",,1\r\n"b"\r\n');
});

it('keeps quotes, delimiters and line breaks inside their cell', () => {
  expect(formatCell('3" pipe, a;b\nc')).toBe('"3"" pipe, a;b\nc"');
});

it.each(['=1+1', '+44 117', '-Kitchen', '@SUM(A1)', ' =1', '＝1', '=A1\nB'])(
  'keeps the formula %j as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

it.each([
  ['a;=1+1;b', `"a;'=1+1;b"`],
  ['\t=1', `"'\t'=1"`],
  ['a,@SUM(A1)', `"a,'@SUM(A1)"`],
  ['a\n-1+1', `"a\n'-1+1"`],
  ['a;"=1+1', `"a;'""=1+1"`],
])('disables the formula that another delimiter would split from %j', (text, expectedCell) => {
  expect(formatCell(text)).toBe(expectedCell);
});

it.each(['007', '.5', '12e5', '$5', '(12)', '1-2', '3/4', 'Jan 2', '2 abril', '5 PM', 'True'])(
  'keeps the number, date or boolean %j as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

it.each(['April', 'Mario 2', 'Dana, +44 117', '2026/a.jpg'])('leaves %j unchanged', (text) => {
  expect(formatCell(text)).toBe(`"${text}"`);
});

it('writes a negative number as a number', () => {
  expect(formatCell(-0.31789)).toBe('-0.31789');
});

it('pads three decimals, which another locale would read as thousands', () => {
  expect(formatCell(51.454)).toBe('51.4540');
});

it('uses semicolons and quoted decimal commas in a locale whose Excel expects them', () => {
  expect(formatCsv([['a', -2.5]], getDecimalSeparator(['es-ES']))).toBe('\uFEFF"a";"-2,5"\r\n');
});
