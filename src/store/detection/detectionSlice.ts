import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  INITIAL_DETECTION_STATE,
  type DetectionState,
} from '../../domain/detection/model';

export const detectionSlice = createSlice({
  name: 'detection',
  initialState: INITIAL_DETECTION_STATE,
  reducers: {
    detectionChanged: (_state, {payload}: PayloadAction<DetectionState>) =>
      payload,
    geofenceEventsProcessed(state, {payload: ids}: PayloadAction<string[]>) {
      state.processedEventIds = ids;
    },
    /** The user has confirmed, corrected or deleted the visit with this id. */
    estimateResolved(state, {payload: visitId}: PayloadAction<string>) {
      state.estimatedVisitIds = state.estimatedVisitIds.filter(
        id => id !== visitId,
      );
    },
  },
  selectors: {
    selectDetection: state => state,
    selectPresences: state => state.presences,
    selectLastArrivalAt: state => state.lastArrivalAt,
    selectEstimatedVisitIds: state => state.estimatedVisitIds,
  },
});

export const {detectionChanged, geofenceEventsProcessed, estimateResolved} =
  detectionSlice.actions;
export const {
  selectDetection,
  selectPresences,
  selectLastArrivalAt,
  selectEstimatedVisitIds,
} = detectionSlice.selectors;
