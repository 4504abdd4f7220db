import BellToggle from '../../components/friends/BellToggle';
import {useSnackbar} from '../../contexts/SnackbarContext';
import type {Follow} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useOptimisticValue} from '../../hooks/useOptimisticValue';
import {saveFollow} from '../../store/friends/followThunks';
import {selectAreNotificationsEnabled} from '../../store/notifications/notificationSelectors';

const NotifyToggle = ({follow}: {follow: Follow}) => {
  const {userId, displayName} = follow;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isEnabled = useAppSelector(selectAreNotificationsEnabled);
  const [value, changeValue] = useOptimisticValue(
    follow.notify,
    async notify => {
      await dispatch(saveFollow(userId, {notify}));
      showSnackbar(`Notifications ${notify ? 'on' : 'off'} for ${displayName}`);
    },
  );

  return (
    <BellToggle
      label={`Notify me about ${displayName}`}
      value={value}
      onChange={changeValue}
      isDisabled={!isEnabled}
    />
  );
};

export default NotifyToggle;
