import type {ErrorCode} from './types';

export type RequestErrorCode =
  | ErrorCode
  /** No response came from the API: offline, a timeout, or a page from a proxy or Wi-Fi login. */
  | 'network_unavailable'
  /** The user signed out or changed while the request was in flight. */
  | 'session_changed';

/** A failed API request. Unlike an axios error, it holds no request body or header. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly status: number | null;

  constructor(code: RequestErrorCode, status: number | null = null) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}
