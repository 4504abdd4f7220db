import MapPlaceholder from '../../components/gyms/MapPlaceholder';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOpenSettings} from '../../hooks/useOpenSettings';
import {selectPermissions} from '../../store/device/deviceSlice';
import {requestPermission} from '../../store/device/deviceThunks';
import type {DevicePosition} from './useDevicePosition';

/** Says why the device's position is unknown, and offers the remedy. */
const MissingPosition = ({device}: {device: DevicePosition}) => {
  const dispatch = useAppDispatch();
  const {isLocationServiceEnabled, locationWhileUsing} =
    useAppSelector(selectPermissions);
  const openSettings = useOpenSettings(
    isLocationServiceEnabled ? 'app' : 'locationServices',
  );
  const [requestLocation, isRequesting] = useAsyncAction(() =>
    dispatch(requestPermission('locationWhileUsing')),
  );

  if (!isLocationServiceEnabled) {
    return (
      <MapPlaceholder
        icon="crosshairs-off"
        title="Location is switched off"
        message="Turn on your phone’s location services to find your gym."
        action={{label: 'Open Settings', onPress: openSettings}}
      />
    );
  }
  if (locationWhileUsing === 'blocked') {
    return (
      <MapPlaceholder
        icon="map-marker-off"
        title="Location isn’t allowed"
        message="Allow it in Settings to find your gym. You can check in by hand without one."
        action={{label: 'Open Settings', onPress: openSettings}}
      />
    );
  }
  if (locationWhileUsing === 'denied') {
    return (
      <MapPlaceholder
        icon="map-marker"
        title="Let’s find your gym"
        message="We use your location to start from where you are. Friends never see it."
        action={{
          label: 'Use my location',
          icon: 'crosshairs-gps',
          onPress: requestLocation,
          isBusy: isRequesting,
        }}
      />
    );
  }
  if (device.isLocating) {
    return (
      <MapPlaceholder
        title="Finding you…"
        message="This can take a few seconds."
      />
    );
  }
  return (
    <MapPlaceholder
      icon="crosshairs-question"
      title="We can’t tell where you are"
      message="Turning on Wi-Fi or stepping outside usually helps."
      action={{label: 'Try again', icon: 'refresh', onPress: device.refreshFix}}
    />
  );
};

export default MissingPosition;
