import { buildFolder } from '../../../../dev/testing/builders';
import { getIds } from '../../records';
import { buildFolderTree, getDepth, getFolderPath, getSubtree } from '../folderTree';

const job = buildFolder({ id: 'job' });
const room = buildFolder({ id: 'room', parentId: 'job' });
const wall = buildFolder({ id: 'wall', parentId: 'room' });

it('lists a subtree with each parent before its children', () => {
  const tree = buildFolderTree([wall, room, job]);

  expect(getIds(getSubtree(tree, 'job'))).toEqual(['job', 'room', 'wall']);
});

it('lists a path from the root down', () => {
  const tree = buildFolderTree([wall, room, job]);

  expect(getIds(getFolderPath(tree, 'room'))).toEqual(['job', 'room']);
});

it('omits a folder whose parent has not been pulled yet', () => {
  expect([...buildFolderTree([job, wall]).foldersById.keys()]).toEqual(['job']);
});

it('omits folders that form a cycle', () => {
  const tree = buildFolderTree([job, { ...room, parentId: 'wall' }, wall]);

  expect([...tree.foldersById.keys()]).toEqual(['job']);
});

it('counts the hidden ancestors of a shared folder in the depth', () => {
  const tree = buildFolderTree([{ ...job, hiddenAncestorCount: 2 }, room]);

  expect(getDepth(tree, 'room')).toBe(4);
});
