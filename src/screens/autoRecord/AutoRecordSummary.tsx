import {StyleSheet, View} from 'react-native';
import InfoRow from '../../components/InfoRow';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import RowGroup from '../../components/RowGroup';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectAutoRecordStatus} from '../../store/detection/detectionSelectors';
import {selectGyms} from '../../store/gyms/gymsSlice';
import {spacing} from '../../theme';
import {PROBLEM_MESSAGES} from './autoRecordMessages';
import {selectLastArrivalText} from './selectLastArrivalText';

const AutoRecordSummary = () => {
  const navigation = useAppNavigation();
  const status = useAppSelector(selectAutoRecordStatus);
  const lastArrival = useAppSelector(selectLastArrivalText);
  const gymNames = useAppSelector(selectGyms)
    .filter(gym => gym.autoRecord)
    .map(gym => gym.name);
  const isOn = status === 'on';

  return (
    <RowGroup>
      <View accessible aria-live="polite" style={styles.status}>
        <ProgressRing size={72} progress={isOn ? 1 : 0}>
          <Icon
            name={isOn ? 'map-marker-check' : 'map-marker-off'}
            size={32}
            color={isOn ? 'primary' : 'onSurfaceVariant'}
          />
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="cardTitle">
            {isOn ? 'Auto-record is on' : 'Auto-record is off'}
          </AppText>
          <AppText color="onSurfaceVariant">
            {isOn
              ? 'Just show up. Your visit logs itself.'
              : PROBLEM_MESSAGES[status].remedy}
          </AppText>
        </View>
      </View>
      <InfoRow
        icon="clock-outline"
        title="Last arrival"
        subtitle={
          lastArrival ? `Seen ${lastArrival}` : 'None on this phone yet'
        }
      />
      <ActionRow
        icon="dumbbell"
        title="Gyms to record"
        subtitle={gymNames.join(', ') || 'None'}
        hasChevron
        onPress={() => navigation.navigate('Gyms')}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: {flex: 1},
});

export default AutoRecordSummary;
