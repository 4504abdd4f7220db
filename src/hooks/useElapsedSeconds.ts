import {useEffect, useReducer} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {SECOND_MS} from '../domain/rules';

/** Returns the whole seconds since `startMs`, and re-renders the caller as they change. */
export function useElapsedSeconds(startMs: number): number {
  const {clock} = useServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.max(
    0,
    Math.floor((clock.now().getTime() - startMs) / SECOND_MS),
  );

  useEffect(
    () =>
      clock.setTimer(new Date(startMs + (seconds + 1) * SECOND_MS), countTick),
    [clock, startMs, seconds, tickCount],
  );
  return seconds;
}
