import type {Unsubscribe} from '../domain/emitter';
import type {Services} from '../services';
import type {AppStore} from '../store/createStore';
import {selectLoadStatus} from '../store/device/deviceSlice';
import {runBestEffort} from '../store/errorReporting';
import {loadState, saveState} from '../store/persistence/persistenceThunks';
import type {AppThunk, RootState} from '../store/types';

type Selector<T> = (state: RootState) => T;

export type TaskRunner = ReturnType<typeof createTaskRunner>;

/** Returns the ways in which work that has no screen uses the store. */
export function createTaskRunner(store: AppStore, {clock}: Services) {
  /**
   * Runs `task` on the stored state and resolves once its result is stored,
   * because the system can end the process right afterwards. Never rejects.
   */
  function runTask(task: AppThunk<unknown>): Promise<void> {
    return store.dispatch(
      runBestEffort(async dispatch => {
        await dispatch(loadState());
        await dispatch(task);
        await dispatch(saveState());
      }),
    );
  }

  /** Calls `handleChange` once the stored state is loaded, and then whenever the value changes. */
  function observeState<T>(
    selector: Selector<T>,
    handleChange: (value: T, previous: T | undefined) => unknown,
  ) {
    let last: {value: T} | undefined;
    store.subscribe(() => {
      if (selectLoadStatus(store.getState()) !== 'ready') {
        return;
      }
      const value = selector(store.getState());
      if (!last || last.value !== value) {
        const previous = last?.value;
        last = {value};
        store.dispatch(runBestEffort(() => handleChange(value, previous)));
      }
    });
  }

  /** Keeps a timer set to the selected ISO deadline, and runs `task` when it fires. */
  function runAtDeadline(
    selectDeadline: Selector<string | null>,
    task: AppThunk<unknown>,
  ) {
    let cancelTimer: Unsubscribe | undefined;
    observeState(selectDeadline, deadline => {
      cancelTimer?.();
      cancelTimer =
        deadline === null
          ? undefined
          : clock.setTimer(new Date(deadline), () => runTask(task));
    });
  }

  return {
    dispatch: store.dispatch,
    getState: store.getState,
    runTask,
    observeState,
    runAtDeadline,
  };
}
