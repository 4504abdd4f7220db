import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_FOLLOW_COUNT} from '../../domain/rules';
import type {ArrivalNotification} from '../../domain/types';

type ShownNotification = Pick<ArrivalNotification, 'id' | 'senderId'>;

// Each friend sends at most one a day, and none is delivered after 6 hours.
const MAX_STORED_COUNT = 2 * MAX_FOLLOW_COUNT;

const initialState: ShownNotification[] = [];

/** The notifications that this phone has handled, so that no delivery path repeats one. */
export const shownNotificationsSlice = createSlice({
  name: 'shownNotifications',
  initialState,
  reducers: {
    notificationShown: (
      shown,
      {payload: {id, senderId}}: PayloadAction<ShownNotification>,
    ) => [...shown, {id, senderId}].slice(-MAX_STORED_COUNT),
  },
  selectors: {
    selectShownNotifications: shown => shown,
  },
});

export const {notificationShown} = shownNotificationsSlice.actions;
export const {selectShownNotifications} = shownNotificationsSlice.selectors;
