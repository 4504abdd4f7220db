import type {Database} from '../database/Database.ts';
import type {DiaryEntry} from '../schema.generated.ts';
import {incrementChangeSequence, type ChangeRange} from './changes.ts';

type DiaryEntryRow = Omit<DiaryEntry, 'exercises'> & {exercisesJson: string};

const COLUMNS = `id, user_id AS userId, local_date AS localDate, text,
  exercises_json AS exercisesJson, updated_at AS updatedAt`;

function toDiaryEntry({exercisesJson, ...row}: DiaryEntryRow): DiaryEntry {
  return {...row, exercises: JSON.parse(exercisesJson)};
}

export function selectDiaryEntry(
  db: Database,
  id: string,
): DiaryEntry | undefined {
  const row = db.getRow<DiaryEntryRow>(
    `SELECT ${COLUMNS} FROM diary_entries WHERE id = ?`,
    id,
  );
  return row && toDiaryEntry(row);
}

export function hasOtherEntryOnDate(db: Database, entry: DiaryEntry): boolean {
  return db.hasRow(
    `SELECT 1 FROM diary_entries
     WHERE user_id = :userId AND local_date = :localDate AND id <> :id`,
    entry,
  );
}

export function selectChangedDiaryEntries(
  db: Database,
  range: ChangeRange,
): DiaryEntry[] {
  const rows = db.getRows<DiaryEntryRow>(
    `SELECT ${COLUMNS} FROM diary_entries
     WHERE user_id = :userId
       AND change_sequence > :after AND change_sequence <= :through
     ORDER BY change_sequence`,
    range,
  );
  return rows.map(toDiaryEntry);
}

export function upsertDiaryEntry(db: Database, entry: DiaryEntry): void {
  db.run(
    `INSERT INTO diary_entries (id, user_id, local_date, text, exercises_json,
       updated_at, change_sequence)
     VALUES (:id, :userId, :localDate, :text, :exercisesJson,
       :updatedAt, :sequence)
     ON CONFLICT (id) DO UPDATE SET local_date = :localDate, text = :text,
       exercises_json = :exercisesJson, updated_at = :updatedAt,
       change_sequence = :sequence`,
    {
      ...entry,
      exercisesJson: JSON.stringify(entry.exercises),
      sequence: incrementChangeSequence(db, entry.userId),
    },
  );
}
