import {useCallback, useEffect, useState} from 'react';
import {getErrorMessage} from '../domain/errorMessages';
import {reportError} from '../store/errorReporting';
import type {AppThunk} from '../store/types';
import {useAppDispatch} from './useAppStore';

/** Loads a list that the store does not cache. `items` is null until a load succeeds. */
export function useRemoteList<Item>(
  listItems: () => AppThunk<Promise<Item[]>>,
) {
  const dispatch = useAppDispatch();
  const [items, setItems] = useState<Item[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isLoading, setIsLoading] = useState(true);

  const reloadItems = useCallback(async () => {
    setIsLoading(true);
    try {
      setItems(await dispatch(listItems()));
      setErrorMessage(null);
    } catch (error) {
      dispatch(reportError(error));
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsLoading(false);
    }
  }, [dispatch, listItems]);

  useEffect(() => {
    reloadItems();
  }, [reloadItems]);

  return {items, setItems, errorMessage, isLoading, reloadItems};
}
