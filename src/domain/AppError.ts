/** Each code has its words in i18n/locales/<language>/errors.json. */
export type ErrorCode =
  | 'capture_failed'
  | 'capture_undecodable'
  | 'email_invalid'
  | 'export_empty'
  | 'export_photos_unavailable'
  | 'export_storage_full'
  | 'folder_cycle'
  | 'folder_name_empty'
  | 'folder_name_taken'
  | 'folder_name_too_long'
  | 'folder_not_found'
  | 'folder_owner_mismatch'
  | 'folder_too_deep'
  | 'logo_too_large'
  | 'logo_unreadable'
  | 'note_too_long'
  | 'owner_required'
  | 'report_too_large'
  | 'site_invalid'
  | 'storage_full'
  | 'text_too_long'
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
