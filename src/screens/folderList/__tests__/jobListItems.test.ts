import { buildFolder } from '../../../../dev/testing/builders';
import { buildFolderTree } from '../../../domain/folders/folderTree';
import { ARCHIVE_KEY, listJobItems } from '../jobListItems';

const tree = buildFolderTree([
  buildFolder({ id: 'kitchen' }),
  buildFolder({ id: 'plumbing', parentId: 'kitchen' }),
  buildFolder({ id: 'valves', parentId: 'plumbing' }),
  buildFolder({ id: 'tiling', parentId: 'kitchen', archivedAt: 1 }),
  buildFolder({ id: 'fence', archivedAt: 1 }),
]);

const listKeys = (expandedIds) => listJobItems(tree, new Set(expandedIds)).map(({ key }) => key);

it('lists unarchived jobs above the closed archive', () => {
  expect(listKeys([])).toEqual(['heading', 'kitchen', ARCHIVE_KEY]);
});

it('reveals one level of unarchived subfolders for each expanded folder', () => {
  expect(listKeys(['kitchen'])).toEqual(['heading', 'kitchen', 'plumbing', ARCHIVE_KEY]);
});

it('hides an expanded subfolder of a collapsed job', () => {
  expect(listKeys(['plumbing'])).not.toContain('valves');
});

it('lists archived jobs and subfolders in the open archive', () => {
  expect(listKeys([ARCHIVE_KEY]).slice(2)).toEqual([ARCHIVE_KEY, 'tiling', 'fence']);
});
