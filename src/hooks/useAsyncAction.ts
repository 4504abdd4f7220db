import {useRef, useState} from 'react';
import {useSnackbar} from '../contexts/SnackbarContext';
import {getErrorMessage} from '../domain/errorMessages';
import {reportError} from '../store/errorReporting';
import {useAppDispatch} from './useAppStore';

/**
 * Wraps a user action and returns it with its busy state. A call is ignored while
 * one is running. A failure goes to `handleError`, or else to a snackbar.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  handleError?: (error: unknown) => void,
): [runAction: (...args: Args) => Promise<void>, isBusy: boolean] {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that `setIsBusy` causes.
  const isRunning = useRef(false);

  async function runAction(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      dispatch(reportError(error));
      if (handleError) {
        handleError(error);
      } else {
        showSnackbar(getErrorMessage(error));
      }
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
