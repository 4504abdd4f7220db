import {getDistanceM} from '../../domain/distance';
import type {Geofence} from '../../services/location';
import {refreshPermissions} from '../device/deviceThunks';
import {runBestEffort} from '../errorReporting';
import {saveState} from '../persistence/persistenceThunks';
import type {AppThunk} from '../types';
import {selectExpectedGeofences} from './detectionSelectors';
import {applyDetectionInput, processGeofenceEvents} from './detectionThunks';

// The native store can round coordinates.
const CENTER_TOLERANCE_M = 1;

function includesGeofence(geofences: Geofence[], geofence: Geofence): boolean {
  return geofences.some(
    other =>
      other.gymId === geofence.gymId &&
      other.radiusM === geofence.radiusM &&
      getDistanceM(other, geofence) < CENTER_TOLERANCE_M,
  );
}

/**
 * Makes the registered geofences match the gyms and the permissions. An
 * unchanged geofence is not registered again, since that reports an entry.
 */
export const reconcileGeofences =
  (): AppThunk =>
  (dispatch, getState, {clock, geofencing, locks}) =>
    locks.reconcileGeofences(async () => {
      // Rejects if the permissions are unknown, which must not remove any geofence.
      await dispatch(refreshPermissions());
      const registered = await geofencing.listGeofences();
      const expected = selectExpectedGeofences(getState());
      const outdated = registered.filter(
        geofence => !includesGeofence(expected, geofence),
      );
      const missing = expected.filter(
        geofence => !includesGeofence(registered, geofence),
      );

      for (const {gymId} of outdated) {
        await dispatch(
          applyDetectionInput({
            type: 'geofenceChanged',
            gymId,
            time: clock.now(),
          }),
        );
        // Stored first: once the geofence is removed, no later process would see the change.
        await dispatch(runBestEffort(saveState()));
        await geofencing.removeGeofence(gymId);
      }
      for (const geofence of missing) {
        await geofencing.addGeofence(geofence);
      }
      await geofencing.setMonitoringEnabled(expected.length > 0);
      // After a sign-out, this empties the native event store.
      await dispatch(processGeofenceEvents());
    });
