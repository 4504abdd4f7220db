import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import ScreenContainer from '../components/ScreenContainer';
import ScreenScrollView from '../components/ScreenScrollView';
import SectionHeader from '../components/SectionHeader';
import {useAppSelector} from '../hooks/useAppStore';
import {useRefresh} from '../hooks/useRefresh';
import {selectHasLoadedHistory} from '../store/sync/syncSlice';
import HistoryRestoreStatus from './stats/HistoryRestoreStatus';
import ProgressCards from './stats/ProgressCards';

const StatsScreen = () => {
  const hasLoadedHistory = useAppSelector(selectHasLoadedHistory);
  const {refreshControl} = useRefresh();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  return (
    <ScreenContainer>
      <ScreenScrollView ref={scrollView} refreshControl={refreshControl}>
        <SectionHeader title="Your progress" variant="screenTitle" />
        {hasLoadedHistory ? <ProgressCards /> : <HistoryRestoreStatus />}
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default StatsScreen;
