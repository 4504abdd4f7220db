import {v4 as createUuid} from 'uuid';
import {detectVisits} from '../../domain/detection/detectVisits';
import type {
  DetectionContext,
  DetectionInput,
} from '../../domain/detection/model';
import {needsPosition} from '../../domain/detection/presenceCheck';
import type {Visit} from '../../domain/types';
import {getCurrentPosition, readDeviceSettings} from '../device/deviceThunks';
import {runBestEffort} from '../errorReporting';
import {selectGyms} from '../gyms/gymsSlice';
import {saveState} from '../persistence/persistenceThunks';
import {selectCurrentUser} from '../session/sessionSlice';
import {flushPendingOps, saveAndUpload} from '../sync/uploadThunks';
import type {AppThunk} from '../types';
import {queueVisit, queueVisitDeletion} from '../visits/visitThunks';
import {selectVisits, visitsChanged} from '../visits/visitsSlice';
import {
  detectionChanged,
  selectDetection,
  selectPresences,
} from './detectionSlice';

const applyVisitChanges =
  (before: Visit[], after: Visit[]): AppThunk<void> =>
  dispatch => {
    const removedById = new Map(before.map(visit => [visit.id, visit]));
    for (const visit of after) {
      const previous = removedById.get(visit.id);
      removedById.delete(visit.id);
      if (previous?.updatedAt !== visit.updatedAt) {
        dispatch(queueVisit(visit));
      } else if (previous !== visit) {
        // Only the 6-hour cap keeps `updatedAt`, and the server applies that itself.
        dispatch(visitsChanged({upserted: [visit]}));
      }
    }
    removedById.forEach(visit => dispatch(queueVisitDeletion(visit.id)));
  };

/** Synchronous, so that the visits, the detection state and the PendingOps share one write. */
const applyInputs =
  (inputs: DetectionInput[]): AppThunk<void> =>
  (dispatch, getState, {clock}) => {
    const state = getState();
    const user = selectCurrentUser(state);
    if (user === null) {
      return;
    }
    const context: DetectionContext = {
      now: clock.now(),
      timeZone: clock.getTimeZone(),
      userId: user.id,
      gyms: selectGyms(state),
      createId: createUuid,
    };
    const before = {...selectDetection(state), visits: selectVisits(state)};
    const {visits, ...detection} = inputs.reduce(
      (model, input) => detectVisits(model, input, context),
      before,
    );
    dispatch(readDeviceSettings());
    dispatch(applyVisitChanges(before.visits, visits));
    dispatch(detectionChanged(detection));
  };

/** Applies the events in the native store, and deletes them once their result is stored. */
export const processGeofenceEvents =
  (): AppThunk =>
  (dispatch, _getState, {geofencing, locks}) =>
    locks.processGeofenceEvents(async () => {
      const events = await geofencing.listEvents();
      if (events.length === 0) {
        return;
      }
      const inputs = events
        .map(({action, gymId, timestamp}) => ({
          type: action,
          gymId,
          time: new Date(timestamp),
        }))
        .sort((a, b) => a.time.getTime() - b.time.getTime());
      dispatch(applyInputs(inputs));
      await dispatch(saveState());
      await geofencing.deleteEvents(events.map(event => event.id));
    });

/** Applies `input` after the stored events, which are older. */
export const applyDetectionInput =
  (input: DetectionInput): AppThunk =>
  async dispatch => {
    await dispatch(runBestEffort(processGeofenceEvents()));
    dispatch(applyInputs([input]));
  };

/** Applies stored events and due deadlines, with a position if one matters, and uploads the result. */
export const runDetection =
  ({isRefresh}: {isRefresh: boolean}): AppThunk =>
  async (dispatch, getState, {clock}) => {
    await dispatch(runBestEffort(processGeofenceEvents()));

    const time = clock.now();
    const position = needsPosition(selectPresences(getState()), time, isRefresh)
      ? await dispatch(getCurrentPosition())
      : null;
    await dispatch(
      applyDetectionInput({type: 'check', time, position, isRefresh}),
    );

    await dispatch(saveState());
    await dispatch(flushPendingOps());
  };

const applyManualAction =
  (type: 'checkIn' | 'checkOut'): AppThunk =>
  async (dispatch, _getState, {clock}) => {
    await dispatch(applyDetectionInput({type, time: clock.now()}));
    await dispatch(saveAndUpload());
  };

export const checkIn = (): AppThunk => applyManualAction('checkIn');

export const checkOut = (): AppThunk => applyManualAction('checkOut');
