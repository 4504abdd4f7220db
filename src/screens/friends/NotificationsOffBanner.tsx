import Banner from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectPermissions} from '../../store/device/deviceSlice';
import {requestPermission} from '../../store/device/deviceThunks';
import {selectAreNotificationsEnabled} from '../../store/notifications/notificationSelectors';
import {updateUser} from '../../store/session/userThunks';

const TEXT_BY_PERMISSION = {
  denied: {
    message: 'Allow them to hear when a friend is at the gym.',
    label: 'Allow',
  },
  blocked: {
    message: 'Allow them in your phone’s settings.',
    label: 'Settings',
  },
  granted: {
    message: 'You switched them off for all friends.',
    label: 'Turn on',
  },
};

/** Explains why the per-friend toggles are disabled: the permission, or else the master switch. */
const NotificationsOffBanner = () => {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectAreNotificationsEnabled);
  const permission = useAppSelector(selectPermissions).notifications;
  const [enableNotifications] = useAsyncAction(() =>
    permission === 'granted'
      ? dispatch(updateUser({notifyMaster: true}))
      : dispatch(requestPermission('notifications')),
  );

  if (isEnabled) {
    return null;
  }
  const {message, label} = TEXT_BY_PERMISSION[permission];
  return (
    <Banner
      icon="bell-off"
      title="Notifications are off"
      message={message}
      action={{label, onPress: enableNotifications}}
    />
  );
};

export default NotificationsOffBanner;
