import AppText from '../../components/AppText';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import {useAppSelector} from '../../hooks/useAppStore';
import type {AppScreenProps} from '../../navigation/types';
import {selectHasLoadedGyms} from '../../store/sync/syncSlice';
import {LOCATION_DISCLOSURE} from '../autoRecord/autoRecordMessages';
import AutoRecordSummary from '../autoRecord/AutoRecordSummary';
import PermissionList from '../autoRecord/PermissionList';
import TroubleshootingTips from '../autoRecord/TroubleshootingTips';
import GymsPlaceholder from '../gyms/GymsPlaceholder';

const AutoRecordScreen = ({navigation}: AppScreenProps<'AutoRecord'>) => {
  const hasLoadedGyms = useAppSelector(selectHasLoadedGyms);
  return (
    <ScreenContainer>
      <ScreenHeader title="Auto-record" onBack={navigation.goBack} />
      <ScreenScrollView>
        {hasLoadedGyms ? <AutoRecordSummary /> : <GymsPlaceholder />}
        <SectionHeader title="Location access" />
        <AppText color="onSurfaceVariant">{LOCATION_DISCLOSURE}</AppText>
        <PermissionList names={['locationWhileUsing', 'locationAlways']} />
        <SectionHeader title="Missing a visit?" />
        <TroubleshootingTips />
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default AutoRecordScreen;
