import {RequestError} from '../domain/requestError';
import type {AppThunk} from './types';

/** Sends `error` to the crash reporter, unless it is a failed request, which is expected. */
export const reportError =
  (error: unknown): AppThunk<void> =>
  (_dispatch, _getState, {crashReporter}) => {
    if (!(error instanceof RequestError)) {
      crashReporter.recordError(error);
    }
  };

/** Runs a step whose failure must not stop its caller, because a later refresh repeats it. */
export const runBestEffort =
  (step: AppThunk<unknown>): AppThunk =>
  async dispatch => {
    try {
      await dispatch(step);
    } catch (error) {
      dispatch(reportError(error));
    }
  };
