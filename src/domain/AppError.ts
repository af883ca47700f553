/** Each code has its words in i18n/locales/<language>/errors.json. */
export type ErrorCode =
  | 'already_member'
  | 'capture_failed'
  | 'capture_undecodable'
  | 'change_undone'
  | 'download_damaged'
  | 'download_storage_full'
  | 'email_empty'
  | 'email_invalid'
  | 'email_refused'
  | 'export_empty'
  | 'export_photos_unavailable'
  | 'export_storage_full'
  | 'file_damaged'
  | 'file_missing'
  | 'folder_cycle'
  | 'folder_name_empty'
  | 'folder_name_taken'
  | 'folder_name_too_long'
  | 'folder_not_empty'
  | 'folder_not_found'
  | 'folder_owner_mismatch'
  | 'folder_too_deep'
  | 'logo_too_large'
  | 'logo_unreadable'
  | 'mail_unavailable'
  | 'membership_not_found'
  | 'name_empty'
  | 'needs_connection'
  | 'note_too_long'
  | 'owner_required'
  | 'photo_not_found'
  | 'photo_too_large'
  | 'quota_exceeded'
  | 'rate_limited'
  | 'report_too_large'
  | 'request_refused'
  | 'send_too_large'
  | 'server_error'
  | 'server_storage_full'
  | 'server_unrecognized'
  | 'server_url_insecure'
  | 'server_url_invalid'
  | 'sign_in_code_invalid'
  | 'sign_in_code_locked'
  | 'sign_in_link_invalid'
  | 'sign_in_not_requested'
  | 'sign_in_wrong_address'
  | 'signed_out'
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

/** Null for an unexpected error. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof AppError ? error.code : null;
}
