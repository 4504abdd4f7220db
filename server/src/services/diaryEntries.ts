import {ApiError} from '../ApiError.ts';
import {normalizeTimestamp} from '../clock.ts';
import type {Context} from '../context.ts';
import {
  hasOtherEntryOnDate,
  selectChangedDiaryEntries,
  selectDiaryEntry,
  upsertDiaryEntry,
} from '../repositories/diaryEntries.ts';
import type {
  DiaryEntry,
  DiaryEntryInput,
  DiaryEntryPage,
} from '../schema.generated.ts';
import {runUserTransaction} from './authorization.ts';
import {
  assertRecordWritable,
  deleteSyncedRecord,
  getChangePage,
} from './sync.ts';
import {cleanText, parseName} from './text.ts';

function normalizeInput(input: DiaryEntryInput): DiaryEntryInput {
  return {
    localDate: input.localDate,
    text: cleanText(input.text),
    exercises: input.exercises.map((exercise, index) => ({
      ...exercise,
      name: parseName(exercise.name, `exercises[${index}].name`),
    })),
    updatedAt: normalizeTimestamp(input.updatedAt),
  };
}

export function putDiaryEntry(
  {db}: Context,
  userId: string,
  id: string,
  input: DiaryEntryInput,
): Promise<DiaryEntry> {
  return runUserTransaction(db, userId, () => {
    assertRecordWritable(db, 'diary_entries', userId, id);
    const entry = {id, userId, ...normalizeInput(input)};
    const storedEntry = selectDiaryEntry(db, id);
    if (storedEntry && entry.updatedAt <= storedEntry.updatedAt) {
      return storedEntry;
    }
    if (hasOtherEntryOnDate(db, entry)) {
      throw new ApiError(
        'diary_date_taken',
        `localDate ${entry.localDate} already has a diary entry`,
      );
    }
    upsertDiaryEntry(db, entry);
    return entry;
  });
}

export function deleteDiaryEntry(
  {db}: Context,
  userId: string,
  id: string,
): Promise<void> {
  return runUserTransaction(db, userId, () =>
    deleteSyncedRecord(db, 'diary_entries', userId, id),
  );
}

export function listDiaryEntries(
  {db, limits}: Context,
  userId: string,
  cursor: number,
): DiaryEntryPage {
  return getChangePage(
    db,
    {
      table: 'diary_entries',
      userId,
      cursor,
      pageSize: limits.diaryEntriesPerPage,
    },
    range => selectChangedDiaryEntries(db, range),
  );
}
