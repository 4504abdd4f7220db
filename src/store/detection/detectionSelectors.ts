import {createSelector} from '@reduxjs/toolkit';
import {getAutoRecordStatus} from '../../domain/autoRecord';
import {getNextDeadline} from '../../domain/detection/deadlines';
import {findRunningDwell} from '../../domain/detection/presences';
import {getOwnStatus} from '../../domain/ownStatus';
import type {Geofence} from '../../services/location';
import {selectPermissions, selectToday} from '../device/deviceSlice';
import {selectGyms} from '../gyms/gymsSlice';
import {selectOpenVisit, selectVisits} from '../visits/visitsSlice';
import {selectEstimatedVisitIds, selectPresences} from './detectionSlice';

export const selectAutoRecordStatus = createSelector(
  [selectGyms, selectPermissions],
  getAutoRecordStatus,
);

export const selectExpectedGeofences = createSelector(
  [selectGyms, selectAutoRecordStatus],
  (gyms, status): Geofence[] =>
    gyms
      .filter(gym => status === 'on' && gym.autoRecord)
      .map(({id, lat, lng, radiusM}) => ({gymId: id, lat, lng, radiusM})),
);

export const selectRunningDwell = createSelector(
  [selectPresences],
  findRunningDwell,
);

export const selectNextDetectionDeadline = createSelector(
  [selectPresences, selectOpenVisit],
  (presences, openVisit) =>
    getNextDeadline(presences, openVisit)?.toISOString() ?? null,
);

/** The latest counted visit whose end is an estimate that the user has not reviewed. */
export const selectEstimatedVisit = createSelector(
  [selectVisits, selectEstimatedVisitIds],
  (visits, visitIds) =>
    visits
      .filter(visit => visit.state === 'closed' && visitIds.includes(visit.id))
      .at(-1),
);

export const selectOwnStatus = createSelector(
  [selectVisits, selectRunningDwell, selectToday],
  getOwnStatus,
);
