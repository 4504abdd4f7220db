import type {Clock} from '../../src/services/system';

export interface FakeClockOptions {
  now: Date;
  timeZone: string;
  /** A frozen clock moves only by `setTime`. */
  isClockFrozen: boolean;
}

interface Timer {
  deadline: Date;
  callback: () => unknown;
}

export function createFakeClock(options: FakeClockOptions) {
  const timers = new Set<Timer>();
  let {timeZone} = options;
  let anchor = {fakeMs: options.now.getTime(), realMs: Date.now()};
  let wakeUp: ReturnType<typeof setTimeout> | undefined;

  function getNow(): Date {
    return new Date(
      anchor.fakeMs + (options.isClockFrozen ? 0 : Date.now() - anchor.realMs),
    );
  }

  function scheduleWakeUp() {
    clearTimeout(wakeUp);
    const delayMs =
      Math.min(...Array.from(timers, timer => timer.deadline.getTime())) -
      getNow().getTime();
    if (delayMs <= 0 || (timers.size > 0 && !options.isClockFrozen)) {
      wakeUp = setTimeout(fireDueTimers, Math.max(delayMs, 0));
    }
  }

  async function fireDueTimers() {
    const dueTimers = Array.from(timers).filter(
      timer => timer.deadline <= getNow(),
    );
    // An earlier callback can cancel a later timer.
    const results = dueTimers.map(
      timer => timers.delete(timer) && timer.callback(),
    );
    scheduleWakeUp();
    await Promise.all(results);
  }

  const clock: Clock = {
    now: getNow,
    getTimeZone: () => timeZone,
    setTimer(deadline, callback) {
      const timer = {deadline, callback};
      timers.add(timer);
      scheduleWakeUp();
      return () => {
        timers.delete(timer);
      };
    },
  };

  return {
    ...clock,
    /** Jumps to `time` and resolves when the timers that became due have finished. */
    setTime(time: Date): Promise<void> {
      anchor = {fakeMs: time.getTime(), realMs: Date.now()};
      return fireDueTimers();
    },
    setTimeZone(name: string) {
      timeZone = name;
    },
  };
}
