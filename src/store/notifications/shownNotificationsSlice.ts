import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_FOLLOW_COUNT} from '../../domain/rules';
import type {ArrivalNotification} from '../../domain/types';

export interface ShownNotification extends Pick<
  ArrivalNotification,
  'id' | 'senderId'
> {
  isWithdrawn: boolean;
}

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
      {payload: {id, senderId}}: PayloadAction<ArrivalNotification>,
    ) =>
      [...shown, {id, senderId, isWithdrawn: false}].slice(-MAX_STORED_COUNT),
    notificationsWithdrawn(shown, {payload: ids}: PayloadAction<string[]>) {
      for (const notification of shown.filter(({id}) => ids.includes(id))) {
        notification.isWithdrawn = true;
      }
    },
  },
  selectors: {
    selectShownNotifications: shown => shown,
  },
});

export const {notificationShown, notificationsWithdrawn} =
  shownNotificationsSlice.actions;
export const {selectShownNotifications} = shownNotificationsSlice.selectors;
