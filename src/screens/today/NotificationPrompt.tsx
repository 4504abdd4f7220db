import {StyleSheet} from 'react-native';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import RowContent from '../../components/RowContent';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectPermissions} from '../../store/device/deviceSlice';
import {requestPermission} from '../../store/device/deviceThunks';
import {selectFollowGroups} from '../../store/friends/followsSlice';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import type {RootState} from '../../store/types';
import {spacing} from '../../theme';

function selectIsPromptVisible(state: RootState): boolean {
  return (
    selectPermissions(state).notifications === 'denied' &&
    !selectPreferences(state).isNotificationPromptDismissed &&
    selectCurrentUser(state)?.notifyMaster === true &&
    selectFollowGroups(state).mutual.length > 0
  );
}

/** A returning user on a new phone skips onboarding, and with it the permission step. */
const NotificationPrompt = () => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isVisible = useAppSelector(selectIsPromptVisible);
  const dismissPrompt = () =>
    dispatch(preferencesChanged({isNotificationPromptDismissed: true}));

  const [allowNotifications, isBusy] = useAsyncAction(async () => {
    const status = await dispatch(requestPermission('notifications'));
    dismissPrompt();
    showSnackbar(
      status === 'granted'
        ? 'Notifications are on'
        : 'Notifications stay off. You can allow them in Settings.',
    );
  });

  if (!isVisible) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <RowContent
        title="Know when a friend gets there"
        subtitle="At most one notification a day for each friend."
        leading={<IconBadge name="bell-ring" />}
      />
      <ButtonRow
        secondary={{label: 'Not now', size: 'small', onPress: dismissPrompt}}
        primary={{
          label: 'Notify me',
          size: 'small',
          isBusy,
          onPress: allowNotifications,
        }}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
});

export default NotificationPrompt;
