import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {TimeOfDay} from '../domain/rules';
import type {Coordinate} from '../domain/types';

/** A diagonal gradient, from top left to bottom right. */
export interface GradientProps {
  colors: [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its parent. */
export interface GymMapProps {
  /** The camera moves here on mount and whenever this object changes. */
  center: Coordinate;
  pin: Coordinate;
  radiusM: number;
  devicePosition: Coordinate | null;
  onPinChange(pin: Coordinate): void;
}

/**
 * Open while mounted. On iOS it is an inline wheel that calls `onChange` on each
 * turn. On Android it is a dialog that calls `onChange` if confirmed, then `onClose`.
 */
export interface TimePickerProps {
  label: string;
  value: TimeOfDay;
  uses24HourClock: boolean;
  onChange(value: TimeOfDay): void;
  onClose(): void;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  /** Null in an Android build without a Maps key, where mounting a map crashes. */
  GymMap: ComponentType<GymMapProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
}
