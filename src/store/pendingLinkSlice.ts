import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LinkTarget} from '../domain/deepLinks';

const initialState: {target: LinkTarget | null} = {target: null};

/** A link waits here until the tabs exist, which for an invite can be after sign-up. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkReceived: (_state, {payload}: PayloadAction<LinkTarget>) => ({
      target: payload,
    }),
    linkOpened: () => initialState,
  },
  selectors: {
    selectPendingLink: state => state.target,
  },
});

export const {linkReceived, linkOpened} = pendingLinkSlice.actions;
export const {selectPendingLink} = pendingLinkSlice.selectors;
