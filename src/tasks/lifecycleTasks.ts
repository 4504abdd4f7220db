import {SECOND_MS} from '../domain/rules';
import type {Services} from '../services';
import {
  selectIsForeground,
  selectLoadStatus,
  selectNowMs,
} from '../store/device/deviceSlice';
import {readDeviceSettings} from '../store/device/deviceThunks';
import {noticeAdded} from '../store/noticesSlice';
import {saveState} from '../store/persistence/persistenceThunks';
import {hasStoredSliceChanged} from '../store/persistence/storageFormat';
import {refreshApp} from '../store/sync/refreshThunks';
import type {RootState} from '../store/types';
import type {TaskRunner} from './taskRunner';

const CLOCK_TICK_MS = 15 * SECOND_MS;

/** Ticks are aligned to the minute, so the date changes at midnight exactly. */
function selectNextClockTick(state: RootState): string | null {
  const nextTickMs =
    (Math.floor(selectNowMs(state) / CLOCK_TICK_MS) + 1) * CLOCK_TICK_MS;
  return selectIsForeground(state) ? new Date(nextTickMs).toISOString() : null;
}

function saveOnChange({dispatch, observeState}: TaskRunner) {
  // The notice is stored too, so repeating it would trigger failing writes without end.
  let isFailureShown = false;
  observeState(
    state => state,
    async (state, previous) => {
      if (!previous || !hasStoredSliceChanged(previous, state)) {
        return;
      }
      try {
        await dispatch(saveState());
        isFailureShown = false;
      } catch (error) {
        if (!isFailureShown) {
          isFailureShown = true;
          dispatch(
            noticeAdded(
              'Your latest changes couldn’t be stored on this phone. Is its storage full?',
            ),
          );
          throw error;
        }
      }
    },
  );
}

export function registerLifecycleTasks(
  runner: TaskRunner,
  {backgroundFetch, lifecycle}: Services,
) {
  const {observeState, runAtDeadline, runTask} = runner;

  saveOnChange(runner);
  runAtDeadline(selectNextClockTick, readDeviceSettings());
  lifecycle.onForegroundChange(isForeground =>
    runTask(isForeground ? refreshApp() : readDeviceSettings()),
  );
  backgroundFetch.registerTask(() => runTask(refreshApp()));
  // The launch refresh also follows a load that succeeds only on a retry.
  observeState(selectLoadStatus, () => runTask(refreshApp()));
}
