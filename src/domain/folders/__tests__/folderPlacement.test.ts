import { buildFolder } from '../../../../dev/testing/builders';
import { findMoveError, findPlacementError } from '../folderPlacement';
import { buildFolderTree } from '../folderTree';

const SAM = { userId: 'sam', isSignedIn: true };

/** Builds the folders `<prefix>1` to `<prefix><depth>`, each inside the previous one. */
function buildChain(prefix, depth, ownerId = 'sam') {
  return Array.from({ length: depth }, (_, index) => {
    const id = `${prefix}${index + 1}`;
    return buildFolder({ id, name: id, ownerId, parentId: index ? `${prefix}${index}` : null });
  });
}

describe('findPlacementError', () => {
  it.each([
    ['baño', 'BAÑO'],
    ['caf\u00e9', 'cafe\u0301'],
  ])('reports a clash between the siblings %s and %s', (existingName, name) => {
    const tree = buildFolderTree([buildFolder({ name: existingName })]);

    expect(findPlacementError(tree, buildFolder({ name }))?.code).toBe('folder_name_taken');
  });

  it('allows a folder to change the case of its own name', () => {
    const folder = buildFolder({ name: 'deck' });

    expect(findPlacementError(buildFolderTree([folder]), { ...folder, name: 'Deck' })).toBeNull();
  });

  it("allows the name of another user's shared root", () => {
    const tree = buildFolderTree([buildFolder({ name: 'Deck', ownerId: 'dana' })]);

    expect(findPlacementError(tree, buildFolder({ name: 'Deck', ownerId: 'sam' }))).toBeNull();
  });

  it('allows a fifth level', () => {
    const tree = buildFolderTree(buildChain('a', 4));

    expect(findPlacementError(tree, buildFolder({ parentId: 'a4' }))).toBeNull();
  });

  it('reports a sixth level', () => {
    const tree = buildFolderTree(buildChain('a', 5));

    expect(findPlacementError(tree, buildFolder({ parentId: 'a5' }))?.code).toBe('folder_too_deep');
  });
});

describe('findMoveError', () => {
  const tree = buildFolderTree([
    ...buildChain('a', 3),
    ...buildChain('b', 3),
    ...buildChain('shared', 2, 'dana'),
  ]);

  it.each([
    ['into itself', 'a1', 'a1', 'folder_cycle'],
    ['into its own descendant', 'a1', 'a3', 'folder_cycle'],
    ['that puts a descendant on a sixth level', 'a1', 'b3', 'folder_too_deep'],
    ["into another user's tree", 'a3', 'shared1', 'folder_owner_mismatch'],
    ["of another user's folder", 'shared2', null, 'owner_required'],
  ])('reports a move %s', (_description, folderId, parentId, code) => {
    expect(findMoveError(tree, SAM, folderId, parentId)?.code).toBe(code);
  });

  it('allows a move that ends on the fifth level', () => {
    expect(findMoveError(tree, SAM, 'a1', 'b2')).toBeNull();
  });
});
