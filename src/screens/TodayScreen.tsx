import {StyleSheet, View} from 'react-native';
import ScreenContainer from '../components/ScreenContainer';
import type {TabScreenProps} from '../navigation/types';
import {spacing} from '../theme';
import AutoRecordBanner from './today/AutoRecordBanner';
import DiaryPrompt from './today/DiaryPrompt';
import EstimatedVisitPrompt from './today/EstimatedVisitPrompt';
import FriendListHeader from './today/FriendListHeader';
import FriendStatusList from './today/FriendStatusList';
import GoalCelebration from './today/GoalCelebration';
import Greeting from './today/Greeting';
import HabitTiles from './today/HabitTiles';
import NoticeBanner from './today/NoticeBanner';
import NotificationPrompt from './today/NotificationPrompt';
import OwnStatusSection from './today/OwnStatusSection';
import SharingPausedBanner from './today/SharingPausedBanner';

/** Each section selects its own state, so a change renders only that section. */
const TodayScreen = ({navigation}: TabScreenProps<'Today'>) => (
  <ScreenContainer>
    <FriendStatusList
      onOpenFriends={() => navigation.navigate('Friends')}
      header={
        <View style={styles.header}>
          <Greeting onOpenProfile={() => navigation.navigate('ProfileForm')} />
          <NoticeBanner />
          <AutoRecordBanner />
          <SharingPausedBanner />
          <EstimatedVisitPrompt />
          <OwnStatusSection />
          <HabitTiles />
          <DiaryPrompt />
          <FriendListHeader />
          <NotificationPrompt />
        </View>
      }
    />
    <GoalCelebration />
  </ScreenContainer>
);

const styles = StyleSheet.create({
  header: {gap: spacing.md},
});

export default TodayScreen;
