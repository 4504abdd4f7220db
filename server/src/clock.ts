export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Converts `timestamp` to the toISOString form, in which text order is time order. */
export function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}
