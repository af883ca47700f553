import { buildFolder } from '../../../../dev/testing/builders';
import { getSite } from '../../folders/folder';
import { buildFolderTree } from '../../folders/folderTree';
import {
  advanceGeofencePosition,
  buildFolderChoice,
  isFolderChoiceExpired,
  selectActiveFolder,
  selectAutoFolder,
} from '../autoFolder';

const METERS_PER_DEGREE = 111_320;

// Every position is on the prime meridian, measured from the equator, so 0 is tested as a value.
function buildPosition(northM, accuracyM = 5) {
  return { lat: northM / METERS_PER_DEGREE, lng: 0, accuracyM, timestamp: 0 };
}

function buildSiteFolder(northM, overrides = {}) {
  return buildFolder({ siteLat: northM / METERS_PER_DEGREE, siteLng: 0, ...overrides });
}

describe('selectAutoFolder', () => {
  const selectAmong = (folders, position = buildPosition(0)) =>
    selectAutoFolder(buildFolderTree(folders), position);

  it('selects the smaller radius before the nearer site', () => {
    const campus = buildSiteFolder(0, { siteRadiusM: 1000 });
    const building = buildSiteFolder(40, { siteRadiusM: 50 });

    expect(selectAmong([campus, building])).toBe(building);
  });

  it('selects the nearer of two sites with one radius', () => {
    const nearFolder = buildSiteFolder(20);

    expect(selectAmong([buildSiteFolder(100, { lastUsedAt: 1 }), nearFolder])).toBe(nearFolder);
  });

  it('selects the more recently used of two identical sites', () => {
    const recentFolder = buildSiteFolder(0, { lastUsedAt: 2 });

    expect(selectAmong([buildSiteFolder(0, { lastUsedAt: 1 }), recentFolder])).toBe(recentFolder);
  });

  it('selects nothing outside every radius', () => {
    expect(selectAmong([buildSiteFolder(155), buildFolder()])).toBeNull();
  });

  it.each([101, null])('ignores a position with accuracyM=%s', (accuracyM) => {
    expect(selectAmong([buildSiteFolder(0)], buildPosition(0, accuracyM))).toBeNull();
  });

  it('leaves out an archived folder and its subfolders', () => {
    const archivedFolder = buildSiteFolder(0, { archivedAt: 1 });
    const subfolder = buildSiteFolder(0, { parentId: archivedFolder.id });

    expect(selectAmong([archivedFolder, subfolder])).toBeNull();
  });

  it('measures the short distance across the 180th meridian', () => {
    const folder = buildSiteFolder(0, { siteLng: 179.9995 });

    expect(selectAmong([folder], { ...buildPosition(0), lng: -179.9995 })).toBe(folder);
  });
});

describe('advanceGeofencePosition', () => {
  const current = buildPosition(0);

  it('follows a move of more than 50 m', () => {
    expect(advanceGeofencePosition(current, buildPosition(52))).toEqual(buildPosition(52));
  });

  it.each([
    ['a move of less than 50 m', buildPosition(48)],
    ['an inaccurate reading', buildPosition(500, 400)],
    ['a lost signal', null],
  ])('ignores %s', (_description, reading) => {
    expect(advanceGeofencePosition(current, reading)).toBe(current);
  });
});

describe('a folder choice', () => {
  const position = buildPosition(0);
  const building = buildSiteFolder(10, { siteRadiusM: 50 });
  const campus = buildSiteFolder(100, { siteRadiusM: 1000 });
  const distantFolder = buildSiteFolder(5000);
  const tree = buildFolderTree([building, campus, distantFolder]);

  it("covers the chosen folder's site when the user is inside it", () => {
    expect(buildFolderChoice(tree, campus, position).area).toEqual(getSite(campus));
  });

  it('otherwise covers the site that the user is in', () => {
    expect(buildFolderChoice(tree, distantFolder, position).area).toEqual(getSite(building));
  });

  it.each([
    [buildPosition(145), false],
    [buildPosition(155), true],
    [null, false],
  ])('made outside every site lasts for 150 m (%#)', (laterPosition, expected) => {
    const choice = buildFolderChoice(buildFolderTree([distantFolder]), distantFolder, position);

    expect(isFolderChoiceExpired(choice, laterPosition)).toBe(expected);
  });
});

describe('selectActiveFolder', () => {
  const siteFolder = buildSiteFolder(0, { lastUsedAt: 1 });
  const distantFolder = buildSiteFolder(5000);
  const lastUsedFolder = buildFolder({ parentId: distantFolder.id, lastUsedAt: 2 });
  const tree = buildFolderTree([siteFolder, distantFolder, lastUsedFolder]);

  it.each([
    ['prefers the geofence to the last-used folder', null, siteFolder, true],
    ['prefers a chosen folder to the geofence', distantFolder.id, distantFolder, false],
    ['is automatic when the geofence agrees with the choice', siteFolder.id, siteFolder, true],
    ['ignores a chosen folder that was deleted', 'deleted-id', siteFolder, true],
  ])('%s', (_description, chosenFolderId, folder, isAuto) => {
    expect(selectActiveFolder(tree, buildPosition(0), chosenFolderId)).toEqual({
      folder,
      isAuto,
      siteDistanceM: null,
    });
  });

  it("keeps the last-used folder and reports the distance to its job's site", () => {
    expect(selectActiveFolder(tree, buildPosition(3000), null)).toEqual({
      folder: lastUsedFolder,
      isAuto: false,
      siteDistanceM: expect.closeTo(2000, -1),
    });
  });

  it('selects the newest job before any folder has been used', () => {
    const newestFolder = buildFolder({ createdAt: 2 });
    const unusedTree = buildFolderTree([buildFolder({ createdAt: 1 }), newestFolder]);

    expect(selectActiveFolder(unusedTree, null, null).folder).toBe(newestFolder);
  });
});
