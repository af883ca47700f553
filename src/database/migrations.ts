/** For an IN list of three values, SQLite would build a temporary index on each run of a trigger. */
function buildPendingUploadCondition(row: 'NEW' | 'OLD'): string {
  const state = `${row}.sync_state`;
  return `(${state} = 'queued' OR ${state} = 'uploading' OR ${state} = 'failed')`;
}

// Trigger bodies of the first migration.
const INCREMENT_PHOTO_COUNTS = `INSERT INTO photo_counts
  SELECT NEW.folder_id, 1, ${buildPendingUploadCondition('NEW')}
  WHERE NEW.deleted_at IS NULL
  ON CONFLICT (folder_id) DO UPDATE SET
    photo_count = photo_count + 1,
    pending_upload_count = pending_upload_count + excluded.pending_upload_count;`;
const DECREMENT_PHOTO_COUNTS = `UPDATE photo_counts SET
  photo_count = photo_count - 1,
  pending_upload_count = pending_upload_count - ${buildPendingUploadCondition('OLD')}
  WHERE folder_id = OLD.folder_id AND OLD.deleted_at IS NULL;`;

/**
 * Append only: a migration's index plus one is the `user_version` that it produces.
 *
 * There are no foreign keys, because a pull can deliver a record one page before its parent.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE folders (
      id TEXT PRIMARY KEY NOT NULL,
      parent_id TEXT,
      name TEXT NOT NULL,
      owner_id TEXT,
      is_shared INTEGER NOT NULL,
      crew_count INTEGER NOT NULL,
      hidden_ancestor_count INTEGER NOT NULL,
      site_lat REAL,
      site_lng REAL,
      site_radius_m INTEGER NOT NULL,
      is_local_only INTEGER NOT NULL,
      is_removed_on_server INTEGER NOT NULL,
      last_used_at INTEGER,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      deleted_at INTEGER
    )`,
    `CREATE TABLE photos (
      id TEXT PRIMARY KEY NOT NULL,
      folder_id TEXT NOT NULL,
      file_name TEXT NOT NULL,
      local_path TEXT,
      thumbnail_path TEXT,
      cloud_path TEXT,
      tag TEXT NOT NULL,
      note TEXT NOT NULL,
      note_search_key TEXT NOT NULL,
      taken_at INTEGER NOT NULL,
      utc_offset_minutes INTEGER NOT NULL,
      lat REAL,
      lng REAL,
      accuracy_m REAL,
      watermarked INTEGER NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      bytes INTEGER NOT NULL,
      sha256 TEXT NOT NULL,
      uploader_id TEXT,
      uploader_name TEXT,
      uploaded_at INTEGER,
      sync_state TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      deleted_at INTEGER
    )`,
    `CREATE INDEX photos_by_folder ON photos (folder_id, taken_at, id, tag, sync_state, deleted_at)
      WHERE deleted_at IS NULL`,
    `CREATE INDEX photos_without_thumbnail ON photos (taken_at) WHERE thumbnail_path IS NULL`,
    `CREATE TABLE photo_counts (
      folder_id TEXT PRIMARY KEY NOT NULL,
      photo_count INTEGER NOT NULL,
      pending_upload_count INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TRIGGER count_inserted_photo AFTER INSERT ON photos BEGIN ${INCREMENT_PHOTO_COUNTS} END`,
    `CREATE TRIGGER count_deleted_photo AFTER DELETE ON photos BEGIN ${DECREMENT_PHOTO_COUNTS} END`,
    `CREATE TRIGGER count_updated_photo AFTER UPDATE OF folder_id, sync_state, deleted_at ON photos
      BEGIN ${DECREMENT_PHOTO_COUNTS} ${INCREMENT_PHOTO_COUNTS} END`,
    `CREATE INDEX photos_by_state ON photos (sync_state, local_path, taken_at, bytes, deleted_at)
      WHERE deleted_at IS NULL`,
    `CREATE TABLE captures (
      id TEXT PRIMARY KEY NOT NULL,
      folder_id TEXT,
      user_id TEXT,
      tag TEXT NOT NULL,
      taken_at INTEGER NOT NULL,
      utc_offset_minutes INTEGER NOT NULL,
      position TEXT,
      watermarked INTEGER NOT NULL,
      interrupted_attempt_count INTEGER NOT NULL,
      is_processed INTEGER NOT NULL
    )`,
    `CREATE TABLE sync_jobs (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      photo_id TEXT,
      folder_id TEXT NOT NULL,
      change TEXT,
      state TEXT NOT NULL,
      attempts INTEGER NOT NULL,
      last_error TEXT,
      next_attempt_at INTEGER NOT NULL,
      finished_at INTEGER
    )`,
    'CREATE INDEX sync_jobs_by_photo ON sync_jobs (photo_id)',
    'CREATE INDEX sync_jobs_by_state ON sync_jobs (state, kind)',
    'CREATE INDEX sync_jobs_by_retry_time ON sync_jobs (next_attempt_at)',
    `CREATE INDEX sync_jobs_record_queue ON sync_jobs (sequence)
      WHERE kind != 'upload' AND state != 'done'`,
    `CREATE TABLE sync_notices (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL,
      reason TEXT,
      name TEXT,
      count INTEGER NOT NULL
    )`,
    'CREATE TABLE obsolete_files (path TEXT PRIMARY KEY NOT NULL)',
    'CREATE TABLE app_state (key TEXT PRIMARY KEY NOT NULL, value TEXT)',
  ],
  // Pairs, markup, the archive and note search.
  [
    'ALTER TABLE photos ADD COLUMN paired_photo_id TEXT',
    'ALTER TABLE captures ADD COLUMN paired_photo_id TEXT',
    'CREATE INDEX photos_by_pair ON photos (paired_photo_id) WHERE paired_photo_id IS NOT NULL',
    "ALTER TABLE photos ADD COLUMN markup TEXT NOT NULL DEFAULT '[]'",
    'ALTER TABLE folders ADD COLUMN archived_at INTEGER',
    `CREATE INDEX photos_with_note ON photos (taken_at, id, note_search_key, deleted_at)
      WHERE note_search_key <> '' AND deleted_at IS NULL`,
  ],
];
