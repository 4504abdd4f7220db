import LoadError from '../../components/LoadError';
import SkeletonRows from '../../components/SkeletonRows';
import {useRemoteList} from '../../hooks/useRemoteList';
import {listFollows} from '../../store/friends/followThunks';

/** Shown until the follows have reached this phone for the first time. */
const FollowListLoader = () => {
  const {errorMessage, isLoading, reloadItems} = useRemoteList(listFollows);
  return errorMessage === null ? (
    <SkeletonRows label="Loading your list" />
  ) : (
    <LoadError
      title="Can’t load your list"
      message={errorMessage}
      onRetry={reloadItems}
      isRetrying={isLoading}
    />
  );
};

export default FollowListLoader;
