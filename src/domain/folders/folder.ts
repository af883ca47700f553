import { AppError } from '../AppError';
import type { Site } from '../location/position';

export const MIN_SITE_RADIUS_M = 50;
export const MAX_SITE_RADIUS_M = 1000;
export const DEFAULT_SITE_RADIUS_M = 150;

/** The fields that can change after creation and that sync with last-write-wins. */
export interface EditableFolderFields {
  parentId: string | null;
  name: string;
  siteLat: number | null;
  siteLng: number | null;
  siteRadiusM: number;
  deletedAt: number | null;
}

export type SiteFields = Pick<EditableFolderFields, 'siteLat' | 'siteLng' | 'siteRadiusM'>;

export interface Folder extends EditableFolderFields {
  id: string;
  /** Null until the first sign-in. */
  ownerId: string | null;
  isShared: boolean;
  crewCount: number;
  /** The levels above a shared folder that its crew cannot see. They count towards its depth. */
  hiddenAncestorCount: number;
  /** True when the server does not have the folder and no job will create it. */
  isLocalOnly: boolean;
  /** Set by a pull, which acts on it after its last page. */
  isRemovedOnServer: boolean;
  /** When this phone last captured into the folder. */
  lastUsedAt: number | null;
  /** Applies to this phone only. */
  archivedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export function getSite({ siteLat, siteLng, siteRadiusM }: SiteFields): Site | null {
  if (siteLat === null || siteLng === null) {
    return null;
  }
  return { lat: siteLat, lng: siteLng, radiusM: siteRadiusM };
}

/** Throws when a value of `site` is out of range. */
export function buildSiteFields(site: Site | null): SiteFields {
  if (site === null) {
    return { siteLat: null, siteLng: null, siteRadiusM: DEFAULT_SITE_RADIUS_M };
  }
  const { lat, lng, radiusM } = site;
  const isRadiusValid = radiusM >= MIN_SITE_RADIUS_M && radiusM <= MAX_SITE_RADIUS_M;
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && isRadiusValid)) {
    throw new AppError(
      'site_invalid',
      `lat=${lat}, lng=${lng} or radiusM=${radiusM} is out of range`,
    );
  }
  return { siteLat: lat, siteLng: lng, siteRadiusM: Math.round(radiusM) };
}

/** Returns an unshared folder without a site. */
export function buildNewFolder(
  fields: Pick<Folder, 'id' | 'parentId' | 'name' | 'ownerId' | 'isLocalOnly' | 'createdAt'>,
): Folder {
  return {
    ...fields,
    ...buildSiteFields(null),
    isShared: false,
    crewCount: 0,
    hiddenAncestorCount: 0,
    isRemovedOnServer: false,
    lastUsedAt: null,
    archivedAt: null,
    updatedAt: fields.createdAt,
    deletedAt: null,
  };
}
