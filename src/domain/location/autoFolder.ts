import { maxBy, sortBy } from 'es-toolkit';

import { DEFAULT_SITE_RADIUS_M, type Folder, getSite } from '../folders/folder';
import { getUnarchivedChildren } from '../folders/folderArchive';
import { type FolderTree, getFolderPath } from '../folders/folderTree';
import {
  getDistanceM,
  isInsideSite,
  isPositionAccurate,
  MAX_POSITION_AGE_MS,
  type Position,
  type Site,
} from './position';

const MIN_MOVEMENT_M = 50;

/** A folder picked by hand. It overrides the geofence until the user leaves `area`. */
export interface FolderChoice {
  folderId: string;
  area: Site;
}

/** A choice that ends with the camera visit. Its `area` is null until `findVisitArea` has one. */
export interface VisitChoice {
  folderId: string;
  chosenAt: number;
  area: Site | null;
}

export interface ActiveFolder {
  /** Null when there is no folder to capture into. */
  folder: Folder | null;
  /** True when the geofence selects `folder`, even if the user also chose it. */
  isAuto: boolean;
  /** Set when `folder` is only the last one used, and the user is outside its site. */
  siteDistanceM: number | null;
}

function listUnarchivedFolders<Node extends Folder>(
  tree: FolderTree<Node>,
  parentId: string | null,
): Node[] {
  return getUnarchivedChildren(tree, parentId).flatMap((folder) => [
    folder,
    ...listUnarchivedFolders(tree, folder.id),
  ]);
}

/** Among the sites that contain `position`: smallest radius, then nearest, then last used. */
export function selectAutoFolder<Node extends Folder>(
  tree: FolderTree<Node>,
  position: Position | null,
): Node | null {
  if (position === null || !isPositionAccurate(position)) {
    return null;
  }
  const matches = listUnarchivedFolders(tree, null).flatMap((folder) => {
    const site = getSite(folder);
    return site !== null && isInsideSite(site, position) ? { folder, site } : [];
  });
  const [bestMatch] = sortBy(matches, [
    ({ site }) => site.radiusM,
    ({ site }) => getDistanceM(site, position),
    ({ folder }) => -(folder.lastUsedAt ?? 0),
  ]);
  return bestMatch?.folder ?? null;
}

/** The position that auto-folder works from. It follows accurate readings in steps of over 50 m. */
export function advanceGeofencePosition(
  current: Position | null,
  reading: Position | null,
): Position | null {
  if (reading === null || !isPositionAccurate(reading)) {
    return current;
  }
  return current === null || getDistanceM(current, reading) > MIN_MOVEMENT_M ? reading : current;
}

export function buildFolderChoice(
  tree: FolderTree,
  folder: Folder,
  position: Position,
): FolderChoice {
  const autoFolder = selectAutoFolder(tree, position);
  const enclosingSite = [getSite(folder), autoFolder && getSite(autoFolder)].find(
    (site) => site !== null && isInsideSite(site, position),
  );
  const { lat, lng } = position;
  return {
    folderId: folder.id,
    area: enclosingSite ?? { lat, lng, radiusM: DEFAULT_SITE_RADIUS_M },
  };
}

export function isFolderChoiceExpired({ area }: FolderChoice, position: Position | null): boolean {
  return position !== null && !isInsideSite(area, position);
}

/** Before the first capture, the newest job counts as the last one used. */
function selectLastUsedFolder(tree: FolderTree): Folder | null {
  const folders = listUnarchivedFolders(tree, null);
  const usedFolders = folders.filter(({ lastUsedAt }) => lastUsedAt !== null);
  const rootFolders = folders.filter(({ parentId }) => parentId === null);
  return (
    maxBy(usedFolders, ({ lastUsedAt }) => lastUsedAt ?? 0) ??
    maxBy(rootFolders, ({ createdAt }) => createdAt) ??
    null
  );
}

/** True outside `choice.area`, unless expiry would fall back to a different last-used folder. */
export function isVisitChoiceExpired(
  tree: FolderTree,
  choice: FolderChoice,
  position: Position,
): boolean {
  return (
    isFolderChoiceExpired(choice, position) &&
    (selectAutoFolder(tree, position) !== null ||
      selectLastUsedFolder(tree)?.id === choice.folderId)
  );
}

/** An inaccurate reading counts only when its whole error circle is outside `site`. */
function isOutsideSite(site: Site, position: Position): boolean {
  const marginM = isPositionAccurate(position) ? 0 : (position.accuracyM ?? Infinity);
  return getDistanceM(site, position) > site.radiusM + marginM;
}

/** Whether `reading` shows that the user has left `position`, even if it is too inaccurate to follow. */
export function hasLeftPosition(position: Position, reading: Position | null): boolean {
  return (
    reading !== null && isOutsideSite({ ...position, radiusM: DEFAULT_SITE_RADIUS_M }, reading)
  );
}

/** A subfolder without a site is at the site of its nearest ancestor that has one. */
function findInheritedSite(tree: FolderTree, folder: Folder): Site | undefined {
  return getFolderPath(tree, folder.id)
    .flatMap((ancestor) => getSite(ancestor) ?? [])
    .pop();
}

/**
 * Where `folder` was chosen. A `position` that arrives long after the choice can be from the next
 * job, so the folder's own site then takes precedence.
 */
export function findVisitArea(
  tree: FolderTree,
  folder: Folder,
  choiceAgeMs: number,
  position: Position | null,
): Site | null {
  const site = findInheritedSite(tree, folder);
  if (site !== undefined && choiceAgeMs > MAX_POSITION_AGE_MS) {
    return site;
  }
  return position && buildFolderChoice(tree, folder, position).area;
}

function getDistanceOutsideSiteM(
  tree: FolderTree,
  folder: Folder,
  position: Position,
): number | null {
  const site = findInheritedSite(tree, folder);
  return site !== undefined && isOutsideSite(site, position) ? getDistanceM(site, position) : null;
}

/**
 * An inaccurate `reading` selects no folder and ends no choice. It can still show that the user has
 * left both the site of `folder` and the area of the `choice` that selected it.
 */
export function estimateSiteDistanceM(
  tree: FolderTree,
  folder: Folder,
  choice: VisitChoice | FolderChoice | null,
  reading: Position,
): number | null {
  const hasLeftArea =
    choice === null || (choice.area !== null && isOutsideSite(choice.area, reading));
  return hasLeftArea ? getDistanceOutsideSiteM(tree, folder, reading) : null;
}

/** `position` comes from `advanceGeofencePosition`, and is null while auto-folder is off. */
export function selectActiveFolder(
  tree: FolderTree,
  position: Position | null,
  chosenFolderId: string | null,
): ActiveFolder {
  const autoFolder = selectAutoFolder(tree, position);
  const chosenFolder = chosenFolderId === null ? null : tree.foldersById.get(chosenFolderId);
  const selectedFolder = chosenFolder ?? autoFolder;
  if (selectedFolder !== null) {
    return { folder: selectedFolder, isAuto: selectedFolder === autoFolder, siteDistanceM: null };
  }
  const folder = selectLastUsedFolder(tree);
  const siteDistanceM = folder && position && getDistanceOutsideSiteM(tree, folder, position);
  return { folder, isAuto: false, siteDistanceM };
}
