import {RequestError} from './requestError';
import {MINUTE_MS, SECOND_MS} from './rules';
import type {DiaryEntry, Visit} from './types';

export type QueuedWrite =
  | {kind: 'putVisit'; payload: Visit}
  | {kind: 'deleteVisit'; payload: {id: string}}
  | {kind: 'putDiaryEntry'; payload: DiaryEntry}
  | {kind: 'deleteDiaryEntry'; payload: {id: string}};

export type PendingOp = QueuedWrite & {
  id: string;
  createdAt: string;
  attempts: number;
  /** The deadline of the next attempt; null before the first failure. */
  retryAt: string | null;
};

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export type RetrySchedule = Pick<PendingOp, 'attempts' | 'retryAt'>;

/**
 * Returns the schedule after an attempt that failed at `now`. An attempt before
 * `retryAt`, as on foreground or reconnection, does not lengthen the delay.
 */
export function scheduleRetry(
  previous: RetrySchedule,
  now: Date,
): RetrySchedule {
  const isEarly = previous.retryAt !== null && now < new Date(previous.retryAt);
  const attempts = isEarly ? previous.attempts : previous.attempts + 1;
  const delayMs = RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
  return {attempts, retryAt: new Date(now.getTime() + delayMs).toISOString()};
}

// These do not reject the payload, so the PendingOp stays queued.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Tells whether the server rejected the payload, so that a retry cannot succeed. */
export function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
