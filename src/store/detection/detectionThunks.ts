import {v4 as createUuid, v5 as deriveUuid} from 'uuid';
import {detectVisits} from '../../domain/detection/detectVisits';
import type {
  DetectionContext,
  DetectionInput,
} from '../../domain/detection/model';
import {needsPosition} from '../../domain/detection/presenceCheck';
import type {Visit} from '../../domain/types';
import type {GeofenceEvent} from '../../services/location';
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
  geofenceEventsProcessed,
  selectDetection,
  selectPresences,
} from './detectionSlice';

const ARRIVAL_ID_NAMESPACE = '3f0c6a52-9d1e-4b7a-8c44-5e2f71b9a0d6';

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
      getArrivalId: (gymId, start) =>
        deriveUuid(`${gymId}/${start.toISOString()}`, ARRIVAL_ID_NAMESPACE),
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

const applyEvents =
  (events: GeofenceEvent[]): AppThunk<void> =>
  (dispatch, getState) => {
    if (selectCurrentUser(getState()) === null) {
      return;
    }
    const {processedEventIds} = selectDetection(getState());
    const inputs = events
      .filter(event => !processedEventIds.includes(event.id))
      .map(({action, gymId, timestamp}) => ({
        type: action,
        gymId,
        time: new Date(timestamp),
      }))
      .sort((a, b) => a.time.getTime() - b.time.getTime());
    dispatch(applyInputs(inputs));
    dispatch(geofenceEventsProcessed(events.map(event => event.id)));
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
      dispatch(applyEvents(events));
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

/** Checks run one at a time: a request that got no position would overrule one that did. */
const checkPresence =
  (isRefresh: boolean): AppThunk =>
  (dispatch, getState, {clock, locks}) =>
    locks.checkPresence(async () => {
      const time = clock.now();
      const position = needsPosition(
        selectPresences(getState()),
        time,
        isRefresh,
      )
        ? await dispatch(getCurrentPosition())
        : null;
      await dispatch(applyDetectionInput({type: 'check', time, position}));
    });

/**
 * Applies stored events and due deadlines, with a position if one matters, and
 * then sends the queue. In that order, no visit is uploaded as open after its exit.
 */
export const runDetection =
  ({isRefresh}: {isRefresh: boolean}): AppThunk =>
  async dispatch => {
    await dispatch(runBestEffort(processGeofenceEvents()));
    await dispatch(checkPresence(isRefresh));
    // With a full disk, only the server can keep the visit.
    await dispatch(runBestEffort(saveState()));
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
