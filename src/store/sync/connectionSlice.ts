import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOffline: false, isLiveConnected: false},
  reducers: {
    offlineChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
    liveConnectionChanged(state, {payload}: PayloadAction<boolean>) {
      state.isLiveConnected = payload;
    },
  },
  selectors: {
    /** True while the phone has no network or the server does not respond. */
    selectIsOffline: state => state.isOffline,
    selectIsLiveConnected: state => state.isLiveConnected,
  },
});

export const {offlineChanged, liveConnectionChanged} = connectionSlice.actions;
export const {selectIsOffline, selectIsLiveConnected} =
  connectionSlice.selectors;
