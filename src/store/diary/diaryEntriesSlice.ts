import {
  createSelector,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {applyRecordChanges, type RecordChanges} from '../../domain/records';
import type {DiaryEntry} from '../../domain/types';

const initialState: DiaryEntry[] = [];

export const diaryEntriesSlice = createSlice({
  name: 'diaryEntries',
  initialState,
  reducers: {
    diaryEntriesChanged: (
      entries,
      {payload}: PayloadAction<RecordChanges<DiaryEntry>>,
    ) =>
      applyRecordChanges(current(entries), payload, entry => entry.localDate),
  },
  selectors: {
    /** Oldest first. */
    selectDiaryEntries: entries => entries,
    selectDiaryEntry: (entries, localDate: string) =>
      entries.find(entry => entry.localDate === localDate),
  },
});

export const {diaryEntriesChanged} = diaryEntriesSlice.actions;
export const {selectDiaryEntries, selectDiaryEntry} =
  diaryEntriesSlice.selectors;

export const selectDiaryDates = createSelector(
  [selectDiaryEntries],
  entries => new Set(entries.map(entry => entry.localDate)),
);
