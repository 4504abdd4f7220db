import type {Database, SqliteRow} from '../database/Database.ts';
import type {Gym} from '../schema.generated.ts';

export function selectGyms(db: Database, userId: string): Gym[] {
  const rows = db.getRows<SqliteRow<Gym>>(
    `SELECT id, user_id AS userId, name, lat, lng, radius_m AS radiusM,
       auto_record AS autoRecord, created_at AS createdAt
     FROM gyms WHERE user_id = ? ORDER BY created_at, rowid`,
    userId,
  );
  return rows.map(row => ({...row, autoRecord: Boolean(row.autoRecord)}));
}

export function upsertGym(db: Database, gym: Gym): void {
  db.run(
    `INSERT INTO gyms (id, user_id, name, lat, lng, radius_m, auto_record, created_at)
     VALUES (:id, :userId, :name, :lat, :lng, :radiusM, :autoRecord, :createdAt)
     ON CONFLICT (id) DO UPDATE SET name = :name, lat = :lat, lng = :lng,
       radius_m = :radiusM, auto_record = :autoRecord`,
    {...gym, autoRecord: Number(gym.autoRecord)},
  );
}
