import Banner from '../../components/Banner';
import {useOpenSettings} from '../../hooks/useOpenSettings';
import {PROBLEM_MESSAGES} from './autoRecordMessages';

interface ProblemBannerProps {
  problem: keyof typeof PROBLEM_MESSAGES;
  /** Replaces the link to the system settings. */
  action?: {label: string; onPress(): void};
}

const ProblemBanner = ({problem, action}: ProblemBannerProps) => {
  const openSettings = useOpenSettings(
    problem === 'locationServiceOff' ? 'locationServices' : 'app',
  );
  return (
    <Banner
      icon="map-marker-off"
      title="Auto-record is off"
      message={PROBLEM_MESSAGES[problem].remedy}
      action={action ?? {label: 'Settings', onPress: openSettings}}
    />
  );
};

export default ProblemBanner;
