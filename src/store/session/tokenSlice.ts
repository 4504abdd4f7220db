import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {value: string | null} = {value: null};

/** The session token in memory. Only the keychain stores it. */
export const tokenSlice = createSlice({
  name: 'token',
  initialState,
  reducers: {
    tokenChanged: (_state, {payload}: PayloadAction<string | null>) => ({
      value: payload,
    }),
  },
  selectors: {
    selectToken: state => state.value,
    selectIsSignedIn: state => state.value !== null,
  },
});

export const {tokenChanged} = tokenSlice.actions;
export const {selectToken, selectIsSignedIn} = tokenSlice.selectors;
