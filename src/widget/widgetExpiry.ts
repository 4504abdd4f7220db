import {advanceStatus, getCapDeadline} from '../domain/rules';
import type {WidgetFriend} from '../domain/widgetSnapshot';

/** Returns the first instant after `now` at which a status expires, if any does. */
export function getNextExpiry(
  friends: readonly WidgetFriend[],
  now: Date,
): Date | null {
  const expiryTimesMs = friends
    .map(friend => advanceStatus(friend, now))
    .filter(({state}) => state !== 'none')
    .map(({since, expiresAt}) =>
      since === null ? Date.parse(expiresAt) : getCapDeadline(since).getTime(),
    );
  return expiryTimesMs.length > 0 ? new Date(Math.min(...expiryTimesMs)) : null;
}
