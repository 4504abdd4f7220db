import {v4 as createUuid} from 'uuid';
import {getNextUpdatedAt} from '../../domain/records';
import {deriveVisitOutcome} from '../../domain/rules';
import type {Visit} from '../../domain/types';
import {estimateResolved} from '../detection/detectionSlice';
import {requireUserId} from '../session/sessionSlice';
import {enqueueWrite} from '../sync/queueThunks';
import {saveAndUpload} from '../sync/uploadThunks';
import type {AppThunk} from '../types';
import {selectVisitById, visitsChanged} from './visitsSlice';

export type VisitFields = Pick<
  Visit,
  'gymId' | 'start' | 'end' | 'localDate' | 'timeZone'
>;

export const queueVisit =
  (visit: Visit): AppThunk<void> =>
  dispatch => {
    dispatch(visitsChanged({upserted: [visit]}));
    dispatch(enqueueWrite({kind: 'putVisit', payload: visit}));
  };

export const queueVisitDeletion =
  (visitId: string): AppThunk<void> =>
  dispatch => {
    dispatch(visitsChanged({deletedIds: [visitId]}));
    dispatch(estimateResolved(visitId));
    dispatch(enqueueWrite({kind: 'deleteVisit', payload: {id: visitId}}));
  };

/** Adds a manual visit, or edits the visit `visitId`. The form has validated `fields`. */
export const saveVisit =
  (fields: VisitFields, visitId?: string): AppThunk =>
  (dispatch, getState, {clock}) => {
    const previous = selectVisitById(getState(), visitId);
    // The server never accepts a deleted id again.
    const isIdDeleted = previous?.refusal?.code === 'record_deleted';
    if (isIdDeleted) {
      dispatch(visitsChanged({deletedIds: [previous.id]}));
    }
    const visit: Visit = {
      ...fields,
      ...deriveVisitOutcome(fields),
      id: previous && !isIdDeleted ? previous.id : createUuid(),
      userId: requireUserId(getState()),
      source: previous?.source ?? 'manual',
      updatedAt: getNextUpdatedAt(previous?.updatedAt, clock.now()),
    };
    dispatch(queueVisit(visit));
    dispatch(estimateResolved(visit.id));
    return dispatch(saveAndUpload());
  };

export const deleteVisit =
  (visitId: string): AppThunk =>
  dispatch => {
    dispatch(queueVisitDeletion(visitId));
    return dispatch(saveAndUpload());
  };
