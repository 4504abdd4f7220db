import {Platform} from 'react-native';
import InfoRow from '../../components/InfoRow';
import ActionRow from '../../components/ActionRow';
import RowGroup from '../../components/RowGroup';
import {DWELL_MS} from '../../domain/detection/model';
import {MIN_VISIT_MINUTES, MINUTE_MS} from '../../domain/rules';
import {useOpenSettings} from '../../hooks/useOpenSettings';

const BACKGROUND_TIP =
  Platform.OS === 'android'
    ? 'In Settings, set this app’s battery use to “Unrestricted”.'
    : 'In Settings, keep Background App Refresh on.';

const TroubleshootingTips = () => {
  const openSettings = useOpenSettings('app');
  return (
    <RowGroup>
      <InfoRow
        icon="timer-sand"
        title="Give it a few minutes"
        subtitle={`A visit starts after ${DWELL_MS / MINUTE_MS} minutes at the gym and counts from ${MIN_VISIT_MINUTES}.`}
      />
      <InfoRow
        icon="map-marker-radius"
        title="Check the circle"
        subtitle="It should cover the whole building."
      />
      <InfoRow
        icon="wifi"
        title="Leave Wi-Fi on"
        subtitle="It helps your phone find itself indoors."
      />
      <ActionRow
        icon="battery-heart-variant"
        title="Let it run in the background"
        subtitle={BACKGROUND_TIP}
        hasChevron
        onPress={openSettings}
      />
    </RowGroup>
  );
};

export default TroubleshootingTips;
