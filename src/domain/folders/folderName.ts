import { AppError } from '../AppError';
import { assertMaxLength, normalizeLine, normalizeText } from '../text';
import type { Folder } from './folder';

export const MAX_FOLDER_NAME_LENGTH = 80;

/** Sibling names clash when their keys are equal. The server applies the same rule. */
export function getFolderNameKey(name: string): string {
  return normalizeText(name).toLowerCase();
}

/** Returns the name to store: one line, trimmed, in NFC. */
export function parseFolderName(input: string): string {
  const name = normalizeLine(input);
  if (name === '') {
    throw new AppError('folder_name_empty', 'name is empty after trimming');
  }
  assertMaxLength(name, MAX_FOLDER_NAME_LENGTH, 'folder_name_too_long');
  return name;
}

export function findFolderByName(folders: Folder[], name: string): Folder | undefined {
  const nameKey = getFolderNameKey(name);
  return folders.find((folder) => getFolderNameKey(folder.name) === nameKey);
}

/** Returns `name`, or the first `name (n)` that no sibling has. */
export function getUnusedFolderName(siblings: Folder[], name: string): string {
  let candidate = name;
  for (let suffix = 2; findFolderByName(siblings, candidate) !== undefined; suffix += 1) {
    candidate = `${name} (${suffix})`;
  }
  return candidate;
}
