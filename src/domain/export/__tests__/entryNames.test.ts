import cases from '../../../../test-cases/zip-entry-names.json';
import { createNameAllocator, sanitizeName } from '../entryNames';

it.each(cases.directories)('names the sibling directories $names', ({ names, expected }) => {
  expect(names.map(createNameAllocator().allocateDirectoryName)).toEqual(expected);
});

it.each(cases.files)('names the sibling files $names', ({ names, expected }) => {
  expect(names.map(createNameAllocator().allocateFileName)).toEqual(expected);
});

it('numbers a directory that has the name of a file beside it', () => {
  const allocator = createNameAllocator();
  allocator.allocateFileName('a.jpg');

  expect(allocator.allocateDirectoryName('A.jpg')).toBe('A.jpg (2)');
});

it('shortens a name that exceeds the byte limit of a file system', () => {
  expect(sanitizeName('👍'.repeat(80))).toBe('👍'.repeat(60));
});
