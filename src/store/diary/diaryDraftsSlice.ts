import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiaryDraft} from '../../domain/types';

interface StoredDraft extends DiaryDraft {
  /** The `updatedAt` of the day's entry when editing began; absent if it had none. */
  baseUpdatedAt?: string;
}

const initialState: StoredDraft[] = [];

export const diaryDraftsSlice = createSlice({
  name: 'diaryDrafts',
  initialState,
  reducers: {
    diaryDraftChanged: (drafts, {payload}: PayloadAction<StoredDraft>) => [
      ...drafts.filter(draft => draft.localDate !== payload.localDate),
      payload,
    ],
    // Creates no draft, so a delayed write cannot undo a save, a discard or a sign-out.
    diaryDraftValuesChanged(
      drafts,
      {payload}: PayloadAction<Omit<DiaryDraft, 'origin'>>,
    ) {
      const draft = drafts.find(
        ({localDate}) => localDate === payload.localDate,
      );
      if (draft) {
        draft.values = payload.values;
      }
    },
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

export const {diaryDraftChanged, diaryDraftValuesChanged, diaryDraftDiscarded} =
  diaryDraftsSlice.actions;
export const {selectDiaryDraft} = diaryDraftsSlice.selectors;
