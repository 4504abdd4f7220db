import {useCallback, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {getErrorMessage} from '../../domain/errorMessages';
import {parseHandleQuery} from '../../domain/friends';
import type {Profile} from '../../domain/types';
import {useAppDispatch} from '../../hooks/useAppStore';
import {reportError} from '../../store/errorReporting';
import {findProfile} from '../../store/friends/followThunks';

export type SearchState =
  | {status: 'idle' | 'malformed'}
  | {status: 'ready' | 'loading' | 'notFound'; handle: string}
  | {status: 'found'; profile: Profile}
  | {status: 'failed'; message: string};

/** Searches on submit and never while typing, because the server limits searches per hour. */
export function useHandleSearch() {
  const dispatch = useAppDispatch();
  const {apiUrl} = useServices().config;
  const [query, setQuery] = useState('');
  const [search, setSearch] = useState<SearchState>({status: 'idle'});

  function changeQuery(text: string) {
    const handle = parseHandleQuery(text, apiUrl);
    setQuery(text);
    setSearch(handle === null ? {status: 'idle'} : {status: 'ready', handle});
  }

  const submitQuery = useCallback(
    async (text: string) => {
      const handle = parseHandleQuery(text, apiUrl);
      setQuery(text);
      if (handle === null) {
        setSearch({status: text.trim() === '' ? 'idle' : 'malformed'});
        return;
      }
      const loading: SearchState = {status: 'loading', handle};
      // A response is dropped if the query has changed since its request.
      const finishSearch = (result: SearchState) =>
        setSearch(current => (current === loading ? result : current));
      setSearch(loading);
      try {
        const profile = await dispatch(findProfile(handle));
        finishSearch(
          profile ? {status: 'found', profile} : {status: 'notFound', handle},
        );
      } catch (error) {
        dispatch(reportError(error));
        finishSearch({status: 'failed', message: getErrorMessage(error)});
      }
    },
    [apiUrl, dispatch],
  );

  return {query, search, changeQuery, submitQuery};
}
