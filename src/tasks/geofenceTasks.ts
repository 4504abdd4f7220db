import type {PendingOp} from '../domain/pendingOps';
import type {Services} from '../services';
import {
  selectExpectedGeofences,
  selectNextDetectionDeadline,
  selectRunningDwell,
} from '../store/detection/detectionSelectors';
import {runDetection} from '../store/detection/detectionThunks';
import {reconcileGeofences} from '../store/detection/geofenceThunks';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import {
  selectNextPendingOp,
  selectPendingOps,
} from '../store/sync/pendingOpsSlice';
import type {RootState} from '../store/types';
import type {TaskRunner} from './taskRunner';

function isArrivalWrite(op: PendingOp): boolean {
  return (
    op.kind === 'putVisit' &&
    op.payload.source === 'auto' &&
    op.payload.state === 'open'
  );
}

/** iOS must not suspend the process during the dwell, nor during the first upload of the arrival. */
function selectNeedsKeepAlive(state: RootState): boolean {
  const isUploadingArrival =
    selectIsSignedIn(state) &&
    selectNextPendingOp(state)?.attempts === 0 &&
    selectPendingOps(state).some(isArrivalWrite);
  return isUploadingArrival || selectRunningDwell(state) !== undefined;
}

/** Android reports one dwell per entry, so a restarted dwell needs a wake-up of its own. */
function selectRestartedDwellDeadlineMs(state: RootState): number | null {
  const dwell = selectRunningDwell(state);
  return dwell && dwell.restartCount > 0 ? dwell.deadline.getTime() : null;
}

export function registerGeofenceTasks(
  {observeState, runAtDeadline, runTask}: TaskRunner,
  {backgroundFetch, clock, geofencing, permissions}: Services,
) {
  geofencing.registerTask(() => runTask(runDetection({isRefresh: false})));
  runAtDeadline(selectNextDetectionDeadline, runDetection({isRefresh: false}));

  permissions.onLocationAccessChange(() => runTask(reconcileGeofences()));
  observeState(selectExpectedGeofences, () => runTask(reconcileGeofences()));
  observeState(selectNeedsKeepAlive, isNeeded =>
    geofencing.setKeepAliveEnabled(isNeeded),
  );
  observeState(selectRestartedDwellDeadlineMs, async deadlineMs => {
    const delayMs = (deadlineMs ?? 0) - clock.now().getTime();
    if (delayMs > 0) {
      await backgroundFetch.scheduleWakeUp('dwell', delayMs);
    }
  });
}
