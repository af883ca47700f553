import nameKeyCases from '../../../../test-cases/folder-name-keys.json';
import { getFolderNameKey, parseFolderName } from '../folderName';

describe('getFolderNameKey', () => {
  it.each(nameKeyCases)('maps $name to $key', ({ name, key }) => {
    expect(getFolderNameKey(name)).toBe(key);
  });
});

describe('parseFolderName', () => {
  it('puts a pasted address on one line', () => {
    expect(parseFolderName(' 14 Alder Road\r\n\tBristol ')).toBe('14 Alder Road Bristol');
  });

  it('removes the characters that the server cannot store', () => {
    expect(parseFolderName('Deck\u0000\ud83d 👍')).toBe('Deck 👍');
  });

  it('counts an emoji as one character', () => {
    expect(parseFolderName('👍'.repeat(80))).toBe('👍'.repeat(80));
  });

  it.each([
    [' \n', 'folder_name_empty'],
    ['a'.repeat(81), 'folder_name_too_long'],
  ])('rejects %j with %s', (input, code) => {
    expect(() => parseFolderName(input)).toThrow(expect.objectContaining({ code }));
  });
});
