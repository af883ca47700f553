import { parseEmailAddressList } from '../emailAddress';

it.each([
  'sam@example.com, maria@example.com',
  'Sam@Example.com maria@example.com.',
  'sam@example.com;\r\nmaria@example.com; SAM@example.com',
  'Sam Okafor <sam@example.com>, "Reyes, Maria" <maria@example.com>',
  '\u202amailto:sam@example.com\u202c\tmaria@example.com',
])('finds both addresses in %j', (input) => {
  expect(parseEmailAddressList(input)).toEqual(['sam@example.com', 'maria@example.com']);
});

it.each(['maria@example', 'maria', 'maria reyes@example.com'])('names the entry %j', (email) => {
  expect(() => parseEmailAddressList(`sam@example.com, ${email}`)).toThrow(
    expect.objectContaining({ code: 'email_invalid', values: { email } }),
  );
});

it('asks for an address when there is none', () => {
  expect(() => parseEmailAddressList(' , ')).toThrow(
    expect.objectContaining({ code: 'email_empty' }),
  );
});
