/** Returns an `updatedAt` later than `previous`, even if the device clock moved back. */
export function getNextUpdatedAt(
  previous: string | undefined,
  now: Date,
): string {
  const minimumMs = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}

export interface RecordChanges<T> {
  upserted?: readonly T[];
  deletedIds?: readonly string[];
}

/** Applies `changes` by id and returns the records in ascending order of `getSortKey`. */
export function applyRecordChanges<T extends {id: string}>(
  records: T[],
  {upserted = [], deletedIds = []}: RecordChanges<T>,
  getSortKey: (record: T) => string,
): T[] {
  const replacedIds = new Set([
    ...deletedIds,
    ...upserted.map(record => record.id),
  ]);
  if (replacedIds.size === 0) {
    return records;
  }
  return records
    .filter(record => !replacedIds.has(record.id))
    .concat(upserted)
    .sort((a, b) => compareStrings(getSortKey(a), getSortKey(b)));
}

/** Returns the records that `changes` neither deletes nor has in the same or a newer version. */
export function findNewerRecords<T extends {id: string; updatedAt: string}>(
  records: readonly T[],
  {upserted = [], deletedIds = []}: RecordChanges<T>,
): T[] {
  const updatedAtById = new Map(
    upserted.map(record => [record.id, record.updatedAt]),
  );
  return records.filter(
    ({id, updatedAt}) =>
      updatedAt > (updatedAtById.get(id) ?? '') && !deletedIds.includes(id),
  );
}

/** Orders by code unit, which is chronological for ISO dates and timestamps. */
function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
