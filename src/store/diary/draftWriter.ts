import {
  areDiaryValuesEqual,
  toDiaryFormValues,
  toDraftValues,
} from '../../domain/diaryFormValues';
import type {Unsubscribe} from '../../domain/emitter';
import type {DiaryFormValues} from '../../domain/types';
import type {AppThunk} from '../types';
import {
  diaryDraftChanged,
  diaryDraftDiscarded,
  diaryDraftValuesChanged,
  selectDiaryDraft,
} from './diaryDraftsSlice';
import {selectDiaryEntry} from './diaryEntriesSlice';

const WRITE_DELAY_MS = 500;

interface DraftWriter {
  writeValues(values: DiaryFormValues): void;
  /** Writes any delayed values and releases the timer and the lifecycle listener. */
  close(): void;
}

/**
 * Keeps a draft for `localDate` exactly while the written values differ from the
 * day's entry. A draft is created and discarded at once; its updates are throttled.
 */
export const openDraftWriter =
  (localDate: string, initialValues: DiaryFormValues): AppThunk<DraftWriter> =>
  (dispatch, getState, {clock, lifecycle}) => {
    let values = toDraftValues(initialValues);
    let cancelTimer: Unsubscribe | undefined;

    function flushValues() {
      if (cancelTimer) {
        cancelTimer();
        cancelTimer = undefined;
        dispatch(diaryDraftValuesChanged({localDate, values}));
      }
    }

    function writeValues(formValues: DiaryFormValues) {
      const previousValues = values;
      values = toDraftValues(formValues);
      if (areDiaryValuesEqual(values, previousValues)) {
        return;
      }
      const entry = selectDiaryEntry(getState(), localDate);
      if (areDiaryValuesEqual(values, toDiaryFormValues(entry))) {
        dispatch(diaryDraftDiscarded(localDate));
      } else if (selectDiaryDraft(getState(), localDate)) {
        cancelTimer ??= clock.setTimer(
          new Date(clock.now().getTime() + WRITE_DELAY_MS),
          flushValues,
        );
      } else {
        dispatch(
          diaryDraftChanged({
            localDate,
            values,
            origin: 'editing',
            baseUpdatedAt: entry?.updatedAt,
          }),
        );
      }
    }

    // Timers stop in the background, where the system can end the process.
    const removeLifecycleListener = lifecycle.onForegroundChange(flushValues);

    return {
      writeValues,
      close() {
        removeLifecycleListener();
        flushValues();
      },
    };
  };
