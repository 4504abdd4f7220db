import type {
  PermissionName,
  PermissionStatus,
  PositionFix,
} from '../../domain/types';
import {reportError} from '../errorReporting';
import type {AppThunk} from '../types';
import {
  deviceSettingsRead,
  permissionsChecked,
  selectPermissions,
} from './deviceSlice';

export const readDeviceSettings =
  (): AppThunk<void> =>
  (dispatch, _getState, {clock, locale, lifecycle}) => {
    dispatch(
      deviceSettingsRead({
        nowMs: clock.now().getTime(),
        timeZone: clock.getTimeZone(),
        uses24HourClock: locale.uses24HourClock(),
        firstDayOfWeek: locale.getFirstDayOfWeek(),
        isForeground: lifecycle.isForeground(),
      }),
    );
  };

export const refreshPermissions =
  (): AppThunk =>
  async (dispatch, _getState, {permissions}) => {
    dispatch(permissionsChecked(await permissions.checkPermissions()));
  };

/** Shows the system prompt, or the system settings if the permission is known to be blocked. */
export const requestPermission =
  (name: PermissionName): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, getState, {permissions}) => {
    if (selectPermissions(getState())[name] === 'blocked') {
      await permissions.openSettings('app');
      return 'blocked';
    }
    const status = await permissions.requestPermission(name);
    await dispatch(refreshPermissions());
    return status;
  };

/** Resolves to null without permission or without a fix. Never prompts. */
export const getCurrentPosition =
  (): AppThunk<Promise<PositionFix | null>> =>
  async (dispatch, getState, {lifecycle, position}) => {
    const {locationWhileUsing, locationAlways, isLocationServiceEnabled} =
      selectPermissions(getState());
    if (!isLocationServiceEnabled || locationWhileUsing !== 'granted') {
      return null;
    }
    try {
      if (lifecycle.isForeground()) {
        return await position.getForegroundPosition();
      }
      return locationAlways === 'granted'
        ? await position.getBackgroundPosition()
        : null;
    } catch (error) {
      dispatch(reportError(error));
      return null;
    }
  };
