import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiaryDraft} from '../../domain/types';

const initialState: DiaryDraft[] = [];

export const diaryDraftsSlice = createSlice({
  name: 'diaryDrafts',
  initialState,
  reducers: {
    diaryDraftChanged: (drafts, {payload}: PayloadAction<DiaryDraft>) => [
      ...drafts.filter(draft => draft.localDate !== payload.localDate),
      payload,
    ],
    diaryDraftDiscarded: (
      drafts,
      {payload: localDate}: PayloadAction<string>,
    ) => drafts.filter(draft => draft.localDate !== localDate),
  },
  selectors: {
    selectDiaryDraft: (drafts, localDate: string) =>
      drafts.find(draft => draft.localDate === localDate),
  },
});

export const {diaryDraftChanged, diaryDraftDiscarded} =
  diaryDraftsSlice.actions;
export const {selectDiaryDraft} = diaryDraftsSlice.selectors;
