import EmptyState from '../../components/EmptyState';
import LoadError from '../../components/LoadError';
import SkeletonRows from '../../components/SkeletonRows';
import {formatCount} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRefresh} from '../../hooks/useRefresh';
import {selectFollowGroups} from '../../store/friends/followsSlice';
import {selectFriendStatusesUpdatedAt} from '../../store/friends/friendStatusesSlice';
import {selectIsOffline} from '../../store/sync/connectionSlice';
import {selectHasLoadedFollows} from '../../store/sync/syncSlice';

const EmptyFriendList = ({onOpenFriends}: {onOpenFriends(): void}) => {
  const hasLoaded = useAppSelector(
    state =>
      selectHasLoadedFollows(state) &&
      selectFriendStatusesUpdatedAt(state) !== null,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const {mutual, following, followers} = useAppSelector(selectFollowGroups);
  const {refreshData, isRefreshing} = useRefresh();

  if (!hasLoaded) {
    return isOffline ? (
      <LoadError
        title="Can’t load your friends"
        onRetry={refreshData}
        isRetrying={isRefreshing}
      />
    ) : (
      <SkeletonRows label="Loading friends" />
    );
  }
  if (mutual.length > 0) {
    return (
      <EmptyState
        icon="sleep"
        sideIcons={['account', 'account']}
        title="All quiet for now"
        message="None of your friends is sharing their status at the moment."
        action={{
          label: 'Add more',
          icon: 'account-plus',
          onPress: onOpenFriends,
        }}
      />
    );
  }
  if (followers.length > 0) {
    return (
      <EmptyState
        icon="account-heart"
        sideIcons={['account', 'account']}
        title={`${formatCount(followers.length, 'person follows', 'people follow')} you`}
        message="Follow back and you’ll both see who made it to the gym today."
        action={{
          label: 'See who',
          icon: 'account-multiple',
          onPress: onOpenFriends,
        }}
      />
    );
  }
  if (following.length > 0) {
    return (
      <EmptyState
        icon="account-clock"
        sideIcons={['account', 'account']}
        title="Waiting for a follow back"
        message="Friends appear here as soon as they follow you too."
        action={{
          label: 'Add more',
          icon: 'account-plus',
          onPress: onOpenFriends,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="account-plus"
      sideIcons={['account', 'account']}
      title="No friends yet."
      message="Follow each other and you’ll both see who made it to the gym today."
      action={{label: 'Add some', icon: 'account-plus', onPress: onOpenFriends}}
    />
  );
};

export default EmptyFriendList;
