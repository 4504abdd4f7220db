import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StatusChip from '../../components/StatusChip';
import {useServices} from '../../contexts/ServicesContext';
import {formatCount} from '../../domain/format';
import {MAX_GYM_COUNT} from '../../domain/rules';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRefresh} from '../../hooks/useRefresh';
import type {TabScreenProps} from '../../navigation/types';
import {selectGyms} from '../../store/gyms/gymsSlice';
import {selectWeeklyGoalDays} from '../../store/session/sessionSlice';
import {selectIsOffline} from '../../store/sync/connectionSlice';
import AccountSettings from './AccountSettings';
import AutoRecordRow from './AutoRecordRow';
import FriendSettings from './FriendSettings';
import ProfileRow from './ProfileRow';

const SettingsScreen = ({navigation}: TabScreenProps<'Settings'>) => {
  const {config} = useServices();
  const {refreshControl} = useRefresh();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const gymCount = useAppSelector(selectGyms).length;
  const goalDays = useAppSelector(selectWeeklyGoalDays);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <ScreenContainer>
      <ScreenScrollView ref={scrollView} refreshControl={refreshControl}>
        <SectionHeader title="Settings" variant="screenTitle">
          {isOffline && (
            <StatusChip
              label="Offline"
              tone="warning"
              icon="cloud-off-outline"
            />
          )}
        </SectionHeader>
        <RowGroup>
          <ProfileRow onPress={() => navigation.navigate('ProfileForm')} />
        </RowGroup>

        <SectionHeader title="Training" />
        <RowGroup>
          <ActionRow
            icon="map-marker"
            title="My gyms"
            subtitle={
              gymCount === 0 ? 'None yet' : `${gymCount} of ${MAX_GYM_COUNT}`
            }
            hasChevron
            onPress={() => navigation.navigate('Gyms')}
          />
          <AutoRecordRow />
          <ActionRow
            icon="target"
            title="Weekly goal"
            subtitle={formatCount(goalDays, 'day')}
            hasChevron
            onPress={() => navigation.navigate('WeeklyGoal')}
          />
        </RowGroup>

        <SectionHeader title="Friends and privacy" />
        <FriendSettings />

        <SectionHeader title="Account" />
        <AccountSettings />

        <AppText variant="caption" color="onSurfaceVariant" align="center">
          Gym Check Friend {config.appVersion}
        </AppText>
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default SettingsScreen;
