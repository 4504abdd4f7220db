import type {Database} from '../database/Database.ts';
import {applyVisitCap, deriveVisitOutcome} from '../rules/visit.ts';
import type {Visit} from '../schema.generated.ts';
import {incrementChangeSequence, type ChangeRange} from './changes.ts';

export type VisitRow = Omit<Visit, 'minutes' | 'state'>;

const COLUMNS = `id, user_id AS userId, gym_id AS gymId, start_at AS start,
  end_at AS "end", source, local_date AS localDate, time_zone AS timeZone,
  updated_at AS updatedAt`;

/** The cap is never stored, so an earlier exit that is uploaded late replaces it. */
export function toVisit(row: VisitRow, now: Date): Visit {
  return applyVisitCap({...row, ...deriveVisitOutcome(row)}, now);
}

export function selectVisit(
  db: Database,
  id: string,
  now: Date,
): Visit | undefined {
  const row = db.getRow<VisitRow>(
    `SELECT ${COLUMNS} FROM visits WHERE id = ?`,
    id,
  );
  return row && toVisit(row, now);
}

export function selectVisitsByStart(
  db: Database,
  userId: string,
  range: {from: Date; to: Date},
  now: Date,
): Visit[] {
  const rows = db.getRows<VisitRow>(
    `SELECT ${COLUMNS} FROM visits
     WHERE user_id = ? AND start_at BETWEEN ? AND ? ORDER BY start_at`,
    userId,
    range.from.toISOString(),
    range.to.toISOString(),
  );
  return rows.map(row => toVisit(row, now));
}

export function selectChangedVisits(
  db: Database,
  range: ChangeRange,
  now: Date,
): Visit[] {
  const rows = db.getRows<VisitRow>(
    `SELECT ${COLUMNS} FROM visits
     WHERE user_id = :userId
       AND change_sequence > :after AND change_sequence <= :through
     ORDER BY change_sequence`,
    range,
  );
  return rows.map(row => toVisit(row, now));
}

export function upsertVisit(db: Database, row: VisitRow): void {
  db.run(
    `INSERT INTO visits (id, user_id, gym_id, start_at, end_at, source,
       local_date, time_zone, updated_at, change_sequence)
     VALUES (:id, :userId, :gymId, :start, :end, :source,
       :localDate, :timeZone, :updatedAt, :sequence)
     ON CONFLICT (id) DO UPDATE SET gym_id = :gymId, start_at = :start,
       end_at = :end, source = :source, local_date = :localDate,
       time_zone = :timeZone, updated_at = :updatedAt,
       change_sequence = :sequence`,
    {...row, sequence: incrementChangeSequence(db, row.userId)},
  );
}

/** Unlike the foreign key's SET NULL, this reports each visit as changed. */
export function detachVisitsFromGym(
  db: Database,
  userId: string,
  gymId: string,
): void {
  const visitIds = db.getValues<string>(
    'SELECT id FROM visits WHERE gym_id = ?',
    gymId,
  );
  for (const visitId of visitIds) {
    db.run(
      'UPDATE visits SET gym_id = NULL, change_sequence = ? WHERE id = ?',
      incrementChangeSequence(db, userId),
      visitId,
    );
  }
}
