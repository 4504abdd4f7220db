import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import {selectGyms, upsertGym} from '../repositories/gyms.ts';
import {deleteRow} from '../repositories/ownedRecords.ts';
import {detachVisitsFromGym} from '../repositories/visits.ts';
import {MAX_GYM_COUNT} from '../rules/limits.ts';
import type {Gym, GymInput, GymList} from '../schema.generated.ts';
import {assertRecordAccess, runUserTransaction} from './authorization.ts';
import {parseName} from './text.ts';

export function listGyms({db}: Context, userId: string): GymList {
  return {items: selectGyms(db, userId)};
}

export function putGym(
  {db, clock}: Context,
  userId: string,
  id: string,
  input: GymInput,
): Promise<Gym> {
  return runUserTransaction(db, userId, () => {
    assertRecordAccess(db, 'gyms', userId, id);
    const storedGyms = selectGyms(db, userId);
    const storedGym = storedGyms.find(gym => gym.id === id);
    if (!storedGym && storedGyms.length >= MAX_GYM_COUNT) {
      throw new ApiError(
        'gym_limit_reached',
        `A user can have at most ${MAX_GYM_COUNT} gyms`,
      );
    }
    const name = parseName(input.name, 'name');
    const createdAt = storedGym?.createdAt ?? clock.now().toISOString();
    const gym = {...input, id, userId, name, createdAt};
    upsertGym(db, gym);
    return gym;
  });
}

export function deleteGym(
  {db}: Context,
  userId: string,
  id: string,
): Promise<void> {
  return runUserTransaction(db, userId, () => {
    assertRecordAccess(db, 'gyms', userId, id);
    detachVisitsFromGym(db, userId, id);
    deleteRow(db, 'gyms', id);
  });
}
