import type {ErrorCode} from './schema.generated.ts';

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_email: 400,
  self_reference: 400,
  visit_end_not_after_start: 400,
  visit_too_long: 400,
  visit_in_future: 400,
  unauthorized: 401,
  invalid_code: 401,
  invalid_passkey: 401,
  not_found: 404,
  handle_taken: 409,
  profile_incomplete: 409,
  gym_limit_reached: 409,
  follow_limit_reached: 409,
  passkey_limit_reached: 409,
  visit_overlap: 409,
  diary_date_taken: 409,
  record_deleted: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly httpStatus = HTTP_STATUS_BY_CODE[code],
  ) {
    super(message);
  }
}
