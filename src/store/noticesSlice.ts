import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: string[] = [];

/** Messages from background work, stored until a screen has shown them. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeAdded: (notices, {payload}: PayloadAction<string>) =>
      notices.includes(payload) ? notices : [...notices, payload],
    noticeDismissed: (notices, {payload}: PayloadAction<string>) =>
      notices.filter(notice => notice !== payload),
  },
  selectors: {
    selectNextNotice: notices => notices[0],
  },
});

export const {noticeAdded, noticeDismissed} = noticesSlice.actions;
export const {selectNextNotice} = noticesSlice.selectors;
