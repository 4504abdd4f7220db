import ActionRow from '../../components/ActionRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useServices} from '../../contexts/ServicesContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectPermissions} from '../../store/device/deviceSlice';
import {selectShouldRunInstantAlerts} from '../../store/notifications/notificationSelectors';
import {preferencesChanged} from '../../store/preferencesSlice';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import NotificationsOffBanner from '../friends/NotificationsOffBanner';
import UserSwitchRow from './UserSwitchRow';

const MISSING_PERMISSION_SUBTITLE = 'Needs notification permission';

const FriendSettings = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {instantAlerts} = useServices();
  const permission = useAppSelector(selectPermissions).notifications;
  const notifyMaster = useAppSelector(selectCurrentUser)?.notifyMaster;
  const hasInstantAlerts = useAppSelector(selectShouldRunInstantAlerts);
  const hasPermission = permission === 'granted';

  return (
    <>
      {!hasPermission && <NotificationsOffBanner />}
      <RowGroup>
        <UserSwitchRow
          field="notifyMaster"
          icon="bell"
          title="Notifications"
          subtitle={
            hasPermission
              ? 'When a friend is at the gym'
              : MISSING_PERMISSION_SUBTITLE
          }
          isDisabled={!hasPermission}
        />
        {instantAlerts.isSupported && (
          <SwitchRow
            icon="lightning-bolt"
            title="Instant alerts"
            subtitle={
              hasPermission
                ? 'Even while the app is closed'
                : MISSING_PERMISSION_SUBTITLE
            }
            value={hasInstantAlerts}
            isDisabled={!hasPermission || !notifyMaster}
            onChange={isInstantAlertsEnabled =>
              dispatch(preferencesChanged({isInstantAlertsEnabled}))
            }
          />
        )}
        <UserSwitchRow
          field="sharingPaused"
          icon="eye-off"
          title="Pause sharing"
          subtitle="Hide my status from friends"
        />
        <UserSwitchRow
          field="widgetInitialsOnly"
          icon="widgets"
          title="Initials only on the widget"
        />
        <ActionRow
          icon="account-cancel"
          title="Blocked people"
          hasChevron
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ActionRow
          icon="shield-lock"
          title="Your privacy"
          subtitle="What’s stored and who sees it"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </>
  );
};

export default FriendSettings;
