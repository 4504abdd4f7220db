import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {followsReceived} from '../friends/followsSlice';
import {gymsReceived} from '../gyms/gymsSlice';
import {signedIn} from '../session/sessionSlice';

interface SyncState {
  visitCursor: number | null;
  diaryCursor: number | null;
  /** True once all visits and diary entries have been downloaded to this phone. */
  hasLoadedHistory: boolean;
  hasLoadedGyms: boolean;
  hasLoadedFollows: boolean;
  reportedTimeZone: string | null;
  isPushRegistered: boolean;
}

const initialState: SyncState = {
  visitCursor: null,
  diaryCursor: null,
  hasLoadedHistory: false,
  hasLoadedGyms: false,
  hasLoadedFollows: false,
  reportedTimeZone: null,
  isPushRegistered: false,
};

/** What this phone has already exchanged with the server. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncProgressed(state, {payload}: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => {
        // The push token belongs to the session.
        state.isPushRegistered = false;
      })
      .addCase(gymsReceived, state => {
        state.hasLoadedGyms = true;
      })
      .addCase(followsReceived, state => {
        state.hasLoadedFollows = true;
      }),
  selectors: {
    selectSync: state => state,
    selectHasLoadedHistory: state => state.hasLoadedHistory,
    selectHasLoadedGyms: state => state.hasLoadedGyms,
    selectHasLoadedFollows: state => state.hasLoadedFollows,
  },
});

export const {syncProgressed} = syncSlice.actions;
export const {
  selectSync,
  selectHasLoadedHistory,
  selectHasLoadedGyms,
  selectHasLoadedFollows,
} = syncSlice.selectors;
