import { AppError, type ErrorCode } from '../domain/AppError';
import type { components } from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** Repeating a request that got one of these statuses gives the same result. */
const REFUSAL_STATUSES = [403, 404, 409, 413, 422];

const ERROR_CODES_BY_SERVER_CODE: Record<string, ErrorCode> = {
  already_member: 'already_member',
  checksum_mismatch: 'file_damaged',
  email_refused: 'email_refused',
  file_not_found: 'photo_not_found',
  folder_cycle: 'folder_cycle',
  folder_not_empty: 'folder_not_empty',
  folder_not_found: 'folder_not_found',
  folder_too_deep: 'folder_too_deep',
  forbidden: 'owner_required',
  invalid_code: 'sign_in_code_invalid',
  invalid_jpeg: 'file_damaged',
  invalid_token: 'sign_in_link_invalid',
  mail_unavailable: 'mail_unavailable',
  membership_not_found: 'membership_not_found',
  photo_not_found: 'photo_not_found',
  photo_too_large: 'photo_too_large',
  quota_exceeded: 'quota_exceeded',
  rate_limited: 'rate_limited',
  size_mismatch: 'file_damaged',
  storage_unavailable: 'server_storage_full',
  too_many_wrong_codes: 'sign_in_code_locked',
  unauthorized: 'signed_out',
};

export class ApiError extends AppError {
  /** Null when the request got no reply from a Jobroll server. */
  readonly status: number | null;

  constructor(code: ErrorCode, message: string, status: number | null = null) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
  }
}

export function isRefusal(error: unknown): error is ApiError & { status: number } {
  return error instanceof ApiError && REFUSAL_STATUSES.some((status) => status === error.status);
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

export function convertErrorReply(status: number, body: unknown): ApiError {
  const isServerFailure = status >= 500;
  if (isErrorResponse(body)) {
    const defaultCode = isServerFailure ? 'server_error' : 'request_refused';
    const message = `status=${status} code=${body.code}: ${body.detail}`;
    return new ApiError(ERROR_CODES_BY_SERVER_CODE[body.code] ?? defaultCode, message, status);
  }
  if (status === 413) {
    return new ApiError('photo_too_large', 'A proxy answered status=413', status);
  }
  // A proxy or a captive portal wrote this reply, so its status says nothing about the request.
  const message = `Reply with status=${status} is not from a Jobroll server`;
  return new ApiError(isServerFailure ? 'server_error' : 'server_unrecognized', message);
}
