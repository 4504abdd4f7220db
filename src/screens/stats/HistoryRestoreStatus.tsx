import {useEffect, useState} from 'react';
import LoadError from '../../components/LoadError';
import StatsSkeleton from '../../components/stats/StatsSkeleton';
import {getErrorMessage} from '../../domain/errorMessages';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useRefresh} from '../../hooks/useRefresh';
import {reportError} from '../../store/errorReporting';
import {selectIsOffline} from '../../store/sync/connectionSlice';
import {downloadHistory} from '../../store/sync/downloadThunks';
import CalendarCard from './CalendarCard';

/** Replaces the statistics until the whole history is on this phone; a part would give wrong figures. */
const HistoryRestoreStatus = () => {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const {refreshData, isRefreshing} = useRefresh();
  const [errorMessage, setErrorMessage] = useState<string>();

  // The background download does not expose its error.
  useEffect(() => {
    dispatch(downloadHistory()).catch(error => {
      dispatch(reportError(error));
      setErrorMessage(getErrorMessage(error));
    });
  }, [dispatch]);

  if (!isOffline && errorMessage === undefined) {
    return <StatsSkeleton />;
  }
  return (
    <>
      <LoadError
        title="Can’t load your visits"
        message={errorMessage}
        onRetry={refreshData}
        isRetrying={isRefreshing}
      />
      <CalendarCard hasTotals={false} />
    </>
  );
};

export default HistoryRestoreStatus;
