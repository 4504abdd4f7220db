import {RequestError, type RequestErrorCode} from './requestError';
import {MAX_FOLLOW_COUNT, MAX_GYM_COUNT} from './rules';

export const ERROR_MESSAGES: Record<RequestErrorCode, string> = {
  network_unavailable: 'No connection. Try again when you’re back online.',
  session_changed: 'Please sign in again.',
  unauthorized: 'Please sign in again.',
  invalid_request: 'Something in there wasn’t accepted.',
  invalid_email: 'That doesn’t look like an e-mail address.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_passkey: 'That passkey wasn’t accepted.',
  passkey_limit_reached:
    'That’s as many passkeys as you can have. Remove one first.',
  mail_unavailable: "Can't reach sign-in, try again",
  self_reference: 'That’s you.',
  not_found: 'We couldn’t find that any more.',
  handle_taken: 'That handle is taken. Try another.',
  profile_incomplete: 'Choose your name and handle first.',
  gym_limit_reached: `You can save up to ${MAX_GYM_COUNT} gyms. Delete one to add another.`,
  follow_limit_reached: `You can follow up to ${MAX_FOLLOW_COUNT} people. Unfollow someone to make room.`,
  visit_end_not_after_start: 'The end must be after the start.',
  visit_too_long: 'A visit can be at most 6 hours long.',
  visit_in_future: 'That time is in the future.',
  visit_overlap: 'It overlaps another visit.',
  diary_date_taken: 'That day already has an entry from another phone.',
  record_deleted: 'It was deleted on another phone.',
  payload_too_large: 'That’s too much to save at once.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** Returns the sentence that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  return error instanceof RequestError && error.code in ERROR_MESSAGES
    ? ERROR_MESSAGES[error.code]
    : UNEXPECTED_ERROR_MESSAGE;
}
