import {findNextLocationPrompt} from '../../domain/autoRecord';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectAutoRecordStatus} from '../../store/detection/detectionSelectors';
import {selectPermissions} from '../../store/device/deviceSlice';
import {selectHasLoadedGyms} from '../../store/sync/syncSlice';
import ProblemBanner from '../autoRecord/ProblemBanner';

const AutoRecordBanner = () => {
  const navigation = useAppNavigation();
  const hasLoadedGyms = useAppSelector(selectHasLoadedGyms);
  const status = useAppSelector(selectAutoRecordStatus);
  const permissions = useAppSelector(selectPermissions);

  if (!hasLoadedGyms || status === 'on' || status === 'gymsSwitchedOff') {
    return null;
  }
  if (status === 'noGym') {
    const openGymForm = () => navigation.navigate('GymForm', {});
    return (
      <ProblemBanner
        problem={status}
        action={{label: 'Add gym', onPress: openGymForm}}
      />
    );
  }
  if (findNextLocationPrompt(permissions)) {
    const openExplanation = () => navigation.navigate('AutoRecord');
    return (
      <ProblemBanner
        problem={status}
        action={{label: 'Set up', onPress: openExplanation}}
      />
    );
  }
  return <ProblemBanner problem={status} />;
};

export default AutoRecordBanner;
