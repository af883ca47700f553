import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErrorCode } from '../domain/AppError';
import type { Position } from '../domain/location/position';
import type { MarkupShape } from '../domain/photos/markup';
import type { PhotoTag, SyncState } from '../domain/photos/photo';
import type { RecordChange, SyncJobKind, SyncJobState } from '../domain/sync/syncJob';
import type { SyncNotice } from '../domain/sync/syncNotice';

// These definitions type the queries. migrations.ts creates the tables and their indexes.

export const folders = sqliteTable('folders', {
  id: text().primaryKey(),
  parentId: text(),
  name: text().notNull(),
  ownerId: text(),
  isShared: integer({ mode: 'boolean' }).notNull(),
  crewCount: integer().notNull(),
  hiddenAncestorCount: integer().notNull(),
  siteLat: real(),
  siteLng: real(),
  siteRadiusM: integer().notNull(),
  isLocalOnly: integer({ mode: 'boolean' }).notNull(),
  isRemovedOnServer: integer({ mode: 'boolean' }).notNull(),
  lastUsedAt: integer(),
  archivedAt: integer(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
});

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  folderId: text().notNull(),
  fileName: text().notNull(),
  localPath: text(),
  thumbnailPath: text(),
  cloudPath: text(),
  tag: text().$type<PhotoTag>().notNull(),
  note: text().notNull(),
  noteSearchKey: text().notNull(),
  pairedPhotoId: text(),
  markup: text({ mode: 'json' }).$type<MarkupShape[]>().notNull(),
  takenAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  lat: real(),
  lng: real(),
  accuracyM: real(),
  watermarked: integer({ mode: 'boolean' }).notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  bytes: integer().notNull(),
  sha256: text().notNull(),
  uploaderId: text(),
  uploaderName: text(),
  uploadedAt: integer(),
  syncState: text().$type<SyncState>().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
});

/** Each folder's own visible photos. Triggers on `photos` keep it current. */
export const photoCounts = sqliteTable('photo_counts', {
  folderId: text().primaryKey(),
  photoCount: integer().notNull(),
  pendingUploadCount: integer().notNull(),
});

/** Shots whose raw file has yet to become a photo. */
export const captures = sqliteTable('captures', {
  id: text().primaryKey(),
  folderId: text(),
  userId: text(),
  tag: text().$type<PhotoTag>().notNull(),
  takenAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  position: text({ mode: 'json' }).$type<Position>(),
  watermarked: integer({ mode: 'boolean' }).notNull(),
  interruptedAttemptCount: integer().notNull(),
  isProcessed: integer({ mode: 'boolean' }).notNull(),
  pairedPhotoId: text(),
});

export const syncJobs = sqliteTable('sync_jobs', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  kind: text().$type<SyncJobKind>().notNull(),
  photoId: text(),
  folderId: text().notNull(),
  change: text({ mode: 'json' }).$type<RecordChange>(),
  state: text().$type<SyncJobState>().notNull().default('queued'),
  attempts: integer().notNull().default(0),
  lastError: text().$type<ErrorCode>(),
  nextAttemptAt: integer().notNull().default(0),
  finishedAt: integer(),
});

export const syncNotices = sqliteTable('sync_notices', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  kind: text().$type<SyncNotice['kind']>().notNull(),
  reason: text().$type<ErrorCode>(),
  name: text(),
  count: integer().notNull(),
});

/** Files that no row refers to any more. The list survives a kill between commit and unlink. */
export const obsoleteFiles = sqliteTable('obsolete_files', {
  path: text().primaryKey(),
});

export const appState = sqliteTable('app_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
