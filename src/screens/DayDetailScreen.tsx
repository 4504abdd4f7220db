import ScreenContainer from '../components/ScreenContainer';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import {formatLocalDate} from '../domain/format';
import {useAppSelector} from '../hooks/useAppStore';
import {useRefresh} from '../hooks/useRefresh';
import type {AppScreenProps} from '../navigation/types';
import {selectToday} from '../store/device/deviceSlice';
import DiarySection from './diary/DiarySection';
import DayTotalTiles from './visits/DayTotalTiles';
import VisitSection from './visits/VisitSection';

function formatTitle(localDate: string, today: string): string {
  const title = formatLocalDate(localDate);
  const year = formatLocalDate(localDate, 'yyyy');
  return today.startsWith(year) ? title : `${title} ${year}`;
}

const DayDetailScreen = ({navigation, route}: AppScreenProps<'DayDetail'>) => {
  const {localDate} = route.params;
  const today = useAppSelector(selectToday);
  const {refreshControl} = useRefresh();

  return (
    <ScreenContainer>
      <ScreenHeader
        title={formatTitle(localDate, today)}
        onBack={navigation.goBack}
      />
      <ScreenScrollView refreshControl={refreshControl}>
        <DayTotalTiles localDate={localDate} />
        <VisitSection localDate={localDate} />
        <DiarySection localDate={localDate} />
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default DayDetailScreen;
