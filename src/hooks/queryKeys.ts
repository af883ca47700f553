import type { PhotoList } from '../database/photoListQueries';
import type { SyncActivityFilter } from '../database/syncActivityQueries';
import type { PairSide } from '../domain/photos/pairs';

/** Every commit to the phone's database invalidates the keys that start with this one. */
export const DATABASE_KEY = 'database';

/** An invite or a removal invalidates the keys that start with this one. */
export const MEMBERS_KEY = 'members';

export const queryKeys = {
  accountUsage: ['accountUsage'],
  businessDetails: [DATABASE_KEY, 'businessDetails'],
  cameraPermission: ['cameraPermission'],
  crew: [MEMBERS_KEY, 'crew'],
  exportPhotos: (folderIds: string[] | undefined) =>
    [DATABASE_KEY, 'exportPhotos', folderIds] as const,
  folderChoice: [DATABASE_KEY, 'folderChoice'],
  folderSummaries: [DATABASE_KEY, 'folderSummaries'],
  freeableSpace: (minAgeDays: number) => [DATABASE_KEY, 'freeableSpace', minAgeDays] as const,
  guidePhotos: (folderId: string | null) => [DATABASE_KEY, 'guidePhotos', folderId] as const,
  hasPulledLibrary: [DATABASE_KEY, 'hasPulledLibrary'],
  invites: ['invites'],
  links: (folderId: string) => ['links', folderId] as const,
  members: (folderId: string) => [MEMBERS_KEY, 'folder', folderId] as const,
  newestPhoto: (folderId: string | null) => [DATABASE_KEY, 'newestPhoto', folderId] as const,
  noteSearch: (query: string) => [DATABASE_KEY, 'noteSearch', query] as const,
  pairCandidates: (folderId: string, side: PairSide) =>
    [DATABASE_KEY, 'pairCandidates', folderId, side] as const,
  photoEntries: (folderId: string) => [DATABASE_KEY, 'photoEntries', folderId] as const,
  photoIds: (list: PhotoList) => [DATABASE_KEY, 'photoIds', list] as const,
  photoPages: (list: PhotoList) => [DATABASE_KEY, 'photoPages', list] as const,
  photoPair: (photoId: string) => [DATABASE_KEY, 'photoPair', photoId] as const,
  photoWindow: (photoIds: string[]) => [DATABASE_KEY, 'photoWindow', photoIds] as const,
  photos: (photoIds: string[]) => [DATABASE_KEY, 'photos', photoIds] as const,
  photosMissingFromLinks: (folderId: string) =>
    [DATABASE_KEY, 'photosMissingFromLinks', folderId] as const,
  storageTotals: [DATABASE_KEY, 'storageTotals'],
  subtreePhotos: (folderId: string) => [DATABASE_KEY, 'subtreePhotos', folderId] as const,
  syncActivity: (filter: SyncActivityFilter) => [DATABASE_KEY, 'syncActivity', filter] as const,
  syncSummary: [DATABASE_KEY, 'syncSummary'],
  tagCounts: (folderId: string) => [DATABASE_KEY, 'tagCounts', folderId] as const,
};
