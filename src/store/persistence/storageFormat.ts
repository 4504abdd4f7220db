import {INITIAL_STATE, type RootState} from '../rootReducer';

/**
 * A new slice, or a new top-level field of one, starts from its initial value. Any
 * other change to a stored shape needs a new version and a tested migration.
 */
export const STORAGE_VERSION = 1;

export const MANIFEST_KEY = 'manifest';

/** Slices of bounded size, each stored under its own name. */
const WHOLE_SLICES = [
  'detection',
  'friendStatuses',
  'gyms',
  'notices',
  'pendingLink',
  'preferences',
  'session',
  'shownNotifications',
  'sync',
] as const;

/** Lists of unbounded length, stored as `<name>/<index>`. A full chunk stays under 1 MB. */
const CHUNKED_SLICES = [
  {name: 'diaryDrafts', chunkSize: 4},
  {name: 'diaryEntries', chunkSize: 16},
  {name: 'follows', chunkSize: 1000},
  {name: 'pendingOps', chunkSize: 16},
  {name: 'visits', chunkSize: 250},
] as const;

export interface Manifest {
  version: number;
  /** The keys that hold the state, with the chunks of each list in order. */
  keys: string[];
}

export function hasStoredSliceChanged(
  previous: RootState,
  current: RootState,
): boolean {
  return (
    WHOLE_SLICES.some(name => previous[name] !== current[name]) ||
    CHUNKED_SLICES.some(({name}) => previous[name] !== current[name])
  );
}

/** Returns the value to store under each key. */
export function splitState(state: RootState): Map<string, unknown> {
  const values = new Map<string, unknown>(
    WHOLE_SLICES.map(name => [name, state[name]]),
  );
  for (const {name, chunkSize} of CHUNKED_SLICES) {
    for (let offset = 0; offset < state[name].length; offset += chunkSize) {
      values.set(
        `${name}/${offset / chunkSize}`,
        state[name].slice(offset, offset + chunkSize),
      );
    }
  }
  return values;
}

function addInitialValues(stored: unknown, initial: object): unknown {
  return Array.isArray(initial)
    ? (stored ?? initial)
    : Object.assign({}, initial, stored);
}

/** The inverse of `splitState`. */
export function joinState(values: Map<string, unknown>): Partial<RootState> {
  const entries = Array.from(values);
  return Object.fromEntries([
    ...WHOLE_SLICES.map(name => [
      name,
      addInitialValues(values.get(name), INITIAL_STATE[name]),
    ]),
    ...CHUNKED_SLICES.map(({name}) => [
      name,
      entries
        .filter(([key]) => key.startsWith(`${name}/`))
        .flatMap(([, chunk]) => chunk),
    ]),
  ]);
}
