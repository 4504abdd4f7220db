import {DAY_MS} from './rules';

export type DeletionOutcome = 'confirmed' | 'unconfirmed';

// The server expires a session after 90 idle days. Before that, only a sign-out
// on this phone or the account's deletion ends it.
const CONFIRMATION_WINDOW_MS = 89 * DAY_MS;

/** Returns what a session that was valid at `requestedAt` and invalid at `now` proves. */
export function getDeletionOutcome(
  requestedAt: string,
  now: Date,
): DeletionOutcome {
  return now.getTime() - Date.parse(requestedAt) < CONFIRMATION_WINDOW_MS
    ? 'confirmed'
    : 'unconfirmed';
}
