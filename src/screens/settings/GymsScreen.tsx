import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import {useRefresh} from '../../hooks/useRefresh';
import type {AppScreenProps} from '../../navigation/types';
import GymList from '../gyms/GymList';

const GymsScreen = ({navigation}: AppScreenProps<'Gyms'>) => {
  const {refreshControl} = useRefresh();
  return (
    <ScreenContainer>
      <ScreenHeader title="My gyms" onBack={navigation.goBack} />
      <ScreenScrollView refreshControl={refreshControl}>
        <GymList />
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default GymsScreen;
