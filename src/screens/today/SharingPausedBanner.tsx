import Banner from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import {updateUser} from '../../store/session/userThunks';

const SharingPausedBanner = () => {
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector(
    state => selectCurrentUser(state)?.sharingPaused,
  );
  const [resumeSharing] = useAsyncAction(() =>
    dispatch(updateUser({sharingPaused: false})),
  );
  if (!isPaused) {
    return null;
  }
  return (
    <Banner
      icon="eye-off"
      title="Sharing is paused"
      message="Friends can’t see your status."
      action={{label: 'Resume', onPress: resumeSharing}}
    />
  );
};

export default SharingPausedBanner;
