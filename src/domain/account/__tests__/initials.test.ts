import { getInitials } from '../initials';

it.each([
  ['Dana Moss', 'DM'],
  ['  mary jane  watson ', 'MW'],
  ['Cher', 'C'],
  ['E\u0301mile Łuk', 'ÉŁ'],
  ['🔨 Sam (foreman)', 'SF'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
