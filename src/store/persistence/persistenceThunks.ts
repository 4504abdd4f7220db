import {loadStatusChanged, selectLoadStatus} from '../device/deviceSlice';
import {readDeviceSettings, refreshPermissions} from '../device/deviceThunks';
import {runBestEffort} from '../errorReporting';
import {storedStateLoaded} from '../rootReducer';
import {activateToken} from '../session/tokenThunks';
import type {AppThunk} from '../types';

/**
 * Loads the stored state once. After a failed read nothing is written or
 * cleared, and the next call tries again.
 */
export const loadState =
  (): AppThunk =>
  (dispatch, getState, {locks, stateStorage, tokenStorage}) =>
    locks.loadState(async () => {
      if (selectLoadStatus(getState()) === 'ready') {
        return;
      }
      try {
        const [stored, token] = await Promise.all([
          stateStorage.readState(),
          tokenStorage.getToken(),
          // Manual check-in and the history work without the location library.
          dispatch(runBestEffort(refreshPermissions())),
        ]);
        const hasUser = Boolean(stored.session?.user);
        // The iOS keychain survives a reinstall.
        if (token !== null && !hasUser) {
          await tokenStorage.clearToken();
        }
        dispatch(readDeviceSettings());
        dispatch(storedStateLoaded(stored));
        dispatch(activateToken(hasUser ? token : null));
        dispatch(loadStatusChanged('ready'));
      } catch (error) {
        dispatch(loadStatusChanged('failed'));
        throw error;
      }
    });

/** Resolves once the current state is stored. Actions of one synchronous run share one write. */
export const saveState =
  (): AppThunk =>
  (_dispatch, getState, {locks, stateStorage}) =>
    locks.saveState(() => stateStorage.writeState(getState()));
