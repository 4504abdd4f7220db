import MapPlaceholder from '../../components/gyms/MapPlaceholder';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {isAccurateFix} from '../../domain/gymForm';
import MissingPosition from './MissingPosition';
import type {PinPickerProps} from './pinPickerProps';
import {useLocateAction} from './useLocateAction';

/** Replaces the map in a build that has none. */
const CurrentPositionPicker = ({pin, device, onPinChange}: PinPickerProps) => {
  const showSnackbar = useSnackbar();
  const [pinDevicePosition, isLocating] = useLocateAction(device, fix => {
    if (isAccurateFix(fix)) {
      onPinChange({lat: fix.lat, lng: fix.lng});
      showSnackbar('Gym set to where you are');
    } else {
      showSnackbar(
        'Your position is too rough. Turn on precise location or step outside.',
      );
    }
  });
  const action = {
    label: 'I’m at the gym now',
    icon: 'crosshairs-gps',
    onPress: pinDevicePosition,
    isBusy: isLocating,
  } as const;

  if (pin) {
    return (
      <MapPlaceholder
        icon="map-marker-check"
        title="Position set"
        message="There’s no map in this version. To move your gym, stand there and set it again."
        action={{...action, variant: 'surface'}}
      />
    );
  }
  if (device.fix === null) {
    return <MissingPosition device={device} />;
  }
  return (
    <MapPlaceholder
      icon="map-marker-radius"
      title="Set it when you’re there"
      message="There’s no map in this version, so your gym goes where you’re standing."
      action={action}
    />
  );
};

export default CurrentPositionPicker;
