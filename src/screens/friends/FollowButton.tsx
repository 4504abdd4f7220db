import Button from '../../components/Button';
import {useSnackbar} from '../../contexts/SnackbarContext';
import type {Person} from '../../domain/friends';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectIsFollowLimitReached} from '../../store/friends/followsSlice';
import {saveFollow} from '../../store/friends/followThunks';

interface FollowButtonProps {
  person: Person;
  onUnfollow(): void;
}

/** Follow, Follow back or Unfollow, as the relationship allows. */
const FollowButton = ({
  person: {userId, displayName, isFollowing, isFollower},
  onUnfollow,
}: FollowButtonProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isLimitReached = useAppSelector(selectIsFollowLimitReached);
  const [followPerson, isBusy] = useAsyncAction(async () => {
    await dispatch(saveFollow(userId));
    showSnackbar(
      isFollower
        ? `You and ${displayName} are now friends`
        : `You’re following ${displayName}`,
    );
  });

  if (isFollowing) {
    return (
      <Button
        label="Unfollow"
        accessibilityLabel={`Unfollow ${displayName}`}
        variant="tonal"
        size="small"
        onPress={onUnfollow}
      />
    );
  }
  const label = isFollower ? 'Follow back' : 'Follow';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      size="small"
      isBusy={isBusy}
      isDisabled={isLimitReached}
      onPress={followPerson}
    />
  );
};

export default FollowButton;
