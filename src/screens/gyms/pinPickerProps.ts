import type {Coordinate} from '../../domain/types';
import type {DevicePosition} from './useDevicePosition';

export interface PinPickerProps {
  /** Null until the user chooses a position. */
  pin: Coordinate | null;
  device: DevicePosition;
  onPinChange(pin: Coordinate): void;
}
