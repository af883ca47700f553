import { v4 as createUuid } from 'uuid';

import { DEFAULT_SITE_RADIUS_M, type Folder } from '../../src/domain/folders/folder';
import type { Photo } from '../../src/domain/photos/photo';

const CREATION_TIME = Date.parse('2026-03-10T09:00:00Z');

export function buildFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    id: createUuid(),
    parentId: null,
    name: 'Kitchen Refit',
    ownerId: null,
    isShared: false,
    crewCount: 0,
    hiddenAncestorCount: 0,
    siteLat: null,
    siteLng: null,
    siteRadiusM: DEFAULT_SITE_RADIUS_M,
    isLocalOnly: false,
    isRemovedOnServer: false,
    lastUsedAt: null,
    archivedAt: null,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    deletedAt: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createUuid();
  return {
    id,
    folderId: createUuid(),
    fileName: 'JOB_20260310_090000_K3ZD.jpg',
    localPath: `photos/${id}.jpg`,
    thumbnailPath: `thumbnails/${id}.jpg`,
    cloudPath: null,
    tag: 'none',
    note: '',
    pairedPhotoId: null,
    markup: [],
    takenAt: CREATION_TIME,
    utcOffsetMinutes: 0,
    lat: null,
    lng: null,
    accuracyM: null,
    watermarked: false,
    width: 3024,
    height: 4032,
    bytes: 3_200_000,
    sha256: '0'.repeat(64),
    uploaderId: null,
    uploaderName: null,
    uploadedAt: null,
    syncState: 'queued',
    updatedAt: CREATION_TIME,
    deletedAt: null,
    ...overrides,
  };
}
