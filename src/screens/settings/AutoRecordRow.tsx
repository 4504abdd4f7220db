import ActionRow from '../../components/ActionRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectAutoRecordStatus} from '../../store/detection/detectionSelectors';
import {selectHasLoadedGyms} from '../../store/sync/syncSlice';
import type {RootState} from '../../store/types';
import {PROBLEM_MESSAGES} from '../autoRecord/autoRecordMessages';
import {selectLastArrivalText} from '../autoRecord/selectLastArrivalText';

function selectSummary(state: RootState): string | undefined {
  if (!selectHasLoadedGyms(state)) {
    return undefined;
  }
  const status = selectAutoRecordStatus(state);
  if (status !== 'on') {
    return `Off · ${PROBLEM_MESSAGES[status].cause}`;
  }
  const lastArrival = selectLastArrivalText(state);
  return lastArrival
    ? `On · last arrival ${lastArrival}`
    : 'On · ready for your next visit';
}

const AutoRecordRow = () => {
  const navigation = useAppNavigation();
  const summary = useAppSelector(selectSummary);
  return (
    <ActionRow
      icon="radar"
      title="Auto-record"
      subtitle={summary}
      hasChevron
      onPress={() => navigation.navigate('AutoRecord')}
    />
  );
};

export default AutoRecordRow;
