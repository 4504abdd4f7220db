import './mockNativeLibraries';
import {clock} from '../clock';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('waits out a delay beyond the 32-bit limit of setTimeout', () => {
  const callTimesMs = [];
  clock.setTimer(new Date(30 * DAY_MS), () => callTimesMs.push(Date.now()));

  jest.advanceTimersByTime(31 * DAY_MS);

  expect(callTimesMs).toEqual([30 * DAY_MS]);
});

test('fires within a minute after the device slept past the deadline', () => {
  const callback = jest.fn();
  clock.setTimer(new Date(DAY_MS), callback);

  jest.setSystemTime(2 * DAY_MS);
  jest.advanceTimersByTime(60_000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('fires asynchronously for a deadline in the past', () => {
  const callback = jest.fn();

  clock.setTimer(new Date(-1), callback);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(0);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('can be cancelled in the middle of a long delay', () => {
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(new Date(300_000), callback);
  jest.advanceTimersByTime(150_000);

  cancelTimer();
  jest.advanceTimersByTime(300_000);

  expect(callback).not.toHaveBeenCalled();
});
