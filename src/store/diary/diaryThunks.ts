import {v4 as createUuid} from 'uuid';
import {getNextUpdatedAt} from '../../domain/records';
import type {DiaryEntry} from '../../domain/types';
import {requireUserId} from '../session/sessionSlice';
import {enqueueWrite} from '../sync/queueThunks';
import {saveAndUpload} from '../sync/uploadThunks';
import type {AppThunk} from '../types';
import {diaryDraftDiscarded} from './diaryDraftsSlice';
import {diaryEntriesChanged, selectDiaryEntry} from './diaryEntriesSlice';

export const saveDiaryEntry =
  (fields: Pick<DiaryEntry, 'localDate' | 'text' | 'exercises'>): AppThunk =>
  (dispatch, getState, {clock}) => {
    const previous = selectDiaryEntry(getState(), fields.localDate);
    const entry: DiaryEntry = {
      ...fields,
      id: previous?.id ?? createUuid(),
      userId: requireUserId(getState()),
      updatedAt: getNextUpdatedAt(previous?.updatedAt, clock.now()),
    };
    dispatch(diaryEntriesChanged({upserted: [entry]}));
    dispatch(enqueueWrite({kind: 'putDiaryEntry', payload: entry}));
    dispatch(diaryDraftDiscarded(entry.localDate));
    return dispatch(saveAndUpload());
  };

export const deleteDiaryEntry =
  ({id, localDate}: DiaryEntry): AppThunk =>
  dispatch => {
    dispatch(diaryEntriesChanged({deletedIds: [id]}));
    dispatch(enqueueWrite({kind: 'deleteDiaryEntry', payload: {id}}));
    dispatch(diaryDraftDiscarded(localDate));
    return dispatch(saveAndUpload());
  };
