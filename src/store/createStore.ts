import {configureStore} from '@reduxjs/toolkit';
import type {Services} from '../services';
import {createLocks} from './locks';
import {createStateStorage} from './persistence/stateStorage';
import {rootReducer} from './rootReducer';
import type {ThunkExtra} from './types';

export type AppStore = ReturnType<typeof createStore>;

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = {
    ...services,
    stateStorage: createStateStorage(services.storage),
    locks: createLocks(),
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds the session token.
    devTools: false,
    // Both checks walk years of visits on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
