import LoadError from '../../components/LoadError';
import SkeletonRows from '../../components/SkeletonRows';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRefresh} from '../../hooks/useRefresh';
import {selectIsOffline} from '../../store/sync/connectionSlice';

/** Shown until this phone has downloaded the gyms once. */
const GymsPlaceholder = () => {
  const isOffline = useAppSelector(selectIsOffline);
  const {refreshData, isRefreshing} = useRefresh();

  return isOffline ? (
    <LoadError
      title="Can’t load your gyms"
      onRetry={refreshData}
      isRetrying={isRefreshing}
    />
  ) : (
    <SkeletonRows label="Loading gyms" />
  );
};

export default GymsPlaceholder;
