import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {TimeFormat} from '../../domain/format';
import {getLocalDate} from '../../domain/rules';
import type {PermissionState, Weekday} from '../../domain/types';

type LoadStatus = 'loading' | 'ready' | 'failed';

interface DeviceSettings {
  /** The time at the last clock tick, for display. Thunks read the clock itself. */
  nowMs: number;
  timeZone: string;
  uses24HourClock: boolean;
  firstDayOfWeek: Weekday;
  isForeground: boolean;
}

interface DeviceState extends DeviceSettings {
  loadStatus: LoadStatus;
  permissions: PermissionState;
}

// Every value is replaced before `loadStatus` becomes `ready`.
const initialState: DeviceState = {
  loadStatus: 'loading',
  nowMs: 0,
  timeZone: 'UTC',
  uses24HourClock: true,
  firstDayOfWeek: 1,
  isForeground: false,
  permissions: {
    locationWhileUsing: 'denied',
    locationAlways: 'denied',
    notifications: 'denied',
    isLocationPrecise: false,
    isLocationServiceEnabled: false,
  },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    loadStatusChanged(state, {payload}: PayloadAction<LoadStatus>) {
      state.loadStatus = payload;
    },
    deviceSettingsRead(state, {payload}: PayloadAction<DeviceSettings>) {
      Object.assign(state, payload);
    },
    permissionsChecked(state, {payload}: PayloadAction<PermissionState>) {
      Object.assign(state.permissions, payload);
    },
  },
  selectors: {
    selectLoadStatus: state => state.loadStatus,
    selectNowMs: state => state.nowMs,
    selectTimeZone: state => state.timeZone,
    selectUses24HourClock: state => state.uses24HourClock,
    selectFirstDayOfWeek: state => state.firstDayOfWeek,
    selectIsForeground: state => state.isForeground,
    selectPermissions: state => state.permissions,
  },
});

export const {loadStatusChanged, deviceSettingsRead, permissionsChecked} =
  deviceSlice.actions;

export const {
  selectLoadStatus,
  selectNowMs,
  selectTimeZone,
  selectUses24HourClock,
  selectFirstDayOfWeek,
  selectIsForeground,
  selectPermissions,
} = deviceSlice.selectors;

export const selectToday = createSelector(
  [selectNowMs, selectTimeZone],
  (nowMs, timeZone) => getLocalDate(new Date(nowMs), timeZone),
);

export const selectTimeFormat = createSelector(
  [selectTimeZone, selectUses24HourClock],
  (timeZone, uses24HourClock): TimeFormat => ({timeZone, uses24HourClock}),
);
