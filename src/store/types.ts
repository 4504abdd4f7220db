import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services';
import type {Locks} from './locks';
import type {StateStorage} from './persistence/stateStorage';
import type {RootState} from './rootReducer';

export type {RootState};

export interface ThunkExtra extends Services {
  stateStorage: StateStorage;
  locks: Locks;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
