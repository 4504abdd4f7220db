import {useEffect, useState, type ComponentType} from 'react';
import MapControls from '../../components/gyms/MapControls';
import type {GymMapProps} from '../../services/views';
import MissingPosition from './MissingPosition';
import type {PinPickerProps} from './pinPickerProps';
import {useLocateAction} from './useLocateAction';

interface MapPinPickerProps extends PinPickerProps {
  GymMap: ComponentType<GymMapProps>;
  radiusM: number;
}

/** Until the user chooses a position, the pin and the camera follow the device. */
const MapPinPicker = ({
  GymMap,
  pin,
  radiusM,
  device,
  onPinChange,
}: MapPinPickerProps) => {
  const [center, setCenter] = useState(pin);
  const shownPin = pin ?? device.fix;

  useEffect(() => {
    if (pin === null) {
      setCenter(device.fix);
    }
  }, [pin, device.fix]);

  const [centerOnDevice, isLocating] = useLocateAction(device, setCenter);

  if (shownPin === null) {
    return <MissingPosition device={device} />;
  }
  return (
    <>
      <GymMap
        center={center ?? shownPin}
        pin={shownPin}
        radiusM={radiusM}
        devicePosition={device.fix}
        onPinChange={onPinChange}
      />
      <MapControls isLocating={isLocating} onLocate={centerOnDevice} />
    </>
  );
};

export default MapPinPicker;
