/** Each code has its words in i18n/locales/<language>/errors.json. */
export type ErrorCode =
  | 'capture_failed'
  | 'capture_undecodable'
  | 'folder_cycle'
  | 'folder_name_empty'
  | 'folder_name_taken'
  | 'folder_name_too_long'
  | 'folder_not_found'
  | 'folder_owner_mismatch'
  | 'folder_too_deep'
  | 'note_too_long'
  | 'owner_required'
  | 'site_invalid'
  | 'storage_full'
  | 'uploader_required';

/** An expected failure that the user can be told about. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** Interpolated into the code's translation. */
  readonly values: Record<string, string | number>;

  constructor(code: ErrorCode, message: string, values: Record<string, string | number> = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}
