import {useState} from 'react';
import {useAsyncAction} from './useAsyncAction';

/**
 * Shows a control's new value while `saveValue` runs. After a failure the
 * control returns to `storedValue` and a snackbar gives the reason.
 */
export function useOptimisticValue<T>(
  storedValue: T,
  saveValue: (value: T) => Promise<unknown>,
): [value: T, changeValue: (value: T) => void] {
  const [requestedValue, setRequestedValue] = useState(storedValue);
  const [changeValue, isSaving] = useAsyncAction((value: T) => {
    setRequestedValue(value);
    return saveValue(value);
  });
  return [isSaving ? requestedValue : storedValue, changeValue];
}
