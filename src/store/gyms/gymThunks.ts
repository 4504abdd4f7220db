import type {GymInput} from '../../domain/types';
import type {AppThunk} from '../types';
import {gymsChanged, gymsReceived} from './gymsSlice';

export const refreshGyms =
  (): AppThunk =>
  async (dispatch, _getState, {api, locks}) => {
    dispatch(gymsReceived(await locks.gyms(api.listGyms)));
  };

/** A form keeps one `gymId` across retries, so a lost response creates no second gym. */
export const saveGym =
  (gymId: string, input: GymInput): AppThunk =>
  async (dispatch, _getState, {api, locks}) => {
    const gym = await locks.gyms(() => api.putGym(gymId, input));
    dispatch(gymsChanged({upserted: [gym]}));
  };

export const deleteGym =
  (gymId: string): AppThunk =>
  async (dispatch, _getState, {api, locks}) => {
    await locks.gyms(() => api.deleteGym(gymId));
    dispatch(gymsChanged({deletedIds: [gymId]}));
  };
