import type {Services} from '../services';
import {
  selectExpectedGeofences,
  selectNextDetectionDeadline,
  selectRunningDwell,
} from '../store/detection/detectionSelectors';
import {runDetection} from '../store/detection/detectionThunks';
import {reconcileGeofences} from '../store/detection/geofenceThunks';
import {refreshPermissions} from '../store/device/deviceThunks';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import {selectNextPendingOp} from '../store/sync/pendingOpsSlice';
import type {RootState} from '../store/types';
import type {TaskRunner} from './taskRunner';

/** iOS must not suspend the process during the dwell, nor during the first upload of the arrival. */
function selectNeedsKeepAlive(state: RootState): boolean {
  const op = selectNextPendingOp(state);
  const isUploadingArrival =
    op?.kind === 'putVisit' &&
    op.attempts === 0 &&
    op.payload.source === 'auto' &&
    op.payload.state === 'open' &&
    selectIsSignedIn(state);
  return isUploadingArrival || selectRunningDwell(state) !== undefined;
}

export function registerGeofenceTasks(
  {observeState, runAtDeadline, runTask}: TaskRunner,
  {geofencing, permissions}: Services,
) {
  geofencing.registerTask(() => runTask(runDetection({isRefresh: false})));
  runAtDeadline(selectNextDetectionDeadline, runDetection({isRefresh: false}));

  permissions.onLocationAccessChange(() => runTask(refreshPermissions()));
  observeState(selectExpectedGeofences, () => runTask(reconcileGeofences()));
  observeState(selectNeedsKeepAlive, isNeeded =>
    geofencing.setKeepAliveEnabled(isNeeded),
  );
}
