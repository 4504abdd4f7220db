import {getTimeZone} from 'react-native-localize';
import {MINUTE_MS} from '../../domain/rules';
import type {Clock} from '../system';

// setTimeout follows neither device sleep nor a change of the system time, so a
// long delay is split into steps that each read the wall clock again.
const MAX_TIMEOUT_MS = MINUTE_MS;

export const clock: Clock = {
  now: () => new Date(),
  // Hermes caches the time zone for the life of the process.
  getTimeZone: () => getTimeZone(),

  setTimer(deadline, callback) {
    const getRemainingMs = () => Math.max(0, deadline.getTime() - Date.now());
    const startTimeout = () =>
      setTimeout(checkDeadline, Math.min(getRemainingMs(), MAX_TIMEOUT_MS));
    let timeoutId = startTimeout();

    function checkDeadline(): void {
      if (getRemainingMs() > 0) {
        timeoutId = startTimeout();
      } else {
        callback();
      }
    }

    return () => clearTimeout(timeoutId);
  },
};
