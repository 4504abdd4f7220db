import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import StatusChip from '../../components/StatusChip';
import {formatClockTime, formatDayAndTime} from '../../domain/format';
import {getLocalDate} from '../../domain/rules';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectTimeFormat, selectToday} from '../../store/device/deviceSlice';
import {
  selectFriendStatuses,
  selectFriendStatusesUpdatedAt,
} from '../../store/friends/friendStatusesSlice';
import {selectIsOffline} from '../../store/sync/connectionSlice';
import type {RootState} from '../../store/types';

function selectAtGymCount(state: RootState): number {
  return selectFriendStatuses(state).filter(status => status.state === 'atGym')
    .length;
}

function selectOfflineNote(state: RootState): string | null {
  const updatedAt = selectFriendStatusesUpdatedAt(state);
  if (!selectIsOffline(state) || updatedAt === null) {
    return null;
  }
  const today = selectToday(state);
  const timeFormat = selectTimeFormat(state);
  return getLocalDate(new Date(updatedAt), timeFormat.timeZone) === today
    ? `Last updated ${formatClockTime(updatedAt, timeFormat)}`
    : `Last updated ${formatDayAndTime(updatedAt, today, timeFormat)}`;
}

const FriendListHeader = () => {
  const atGymCount = useAppSelector(selectAtGymCount);
  const offlineNote = useAppSelector(selectOfflineNote);

  return (
    <SectionHeader title="Friends">
      {offlineNote === null ? (
        atGymCount > 0 && (
          <StatusChip tone="live" label={`${atGymCount} at the gym`} />
        )
      ) : (
        <View style={styles.note}>
          <Icon name="cloud-off-outline" size={16} color="onSurfaceVariant" />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}>
            {offlineNote}
          </AppText>
        </View>
      )}
    </SectionHeader>
  );
};

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default FriendListHeader;
