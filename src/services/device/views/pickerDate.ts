import type {TimeOfDay} from '../../../domain/rules';

// The pickers exchange instants. In UTC every time of day exists, and JavaScript
// and the native view agree even after the device's time zone has changed.
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate({hour, minute}: TimeOfDay): Date {
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

export function fromPickerDate(date: Date): TimeOfDay {
  return {hour: date.getUTCHours(), minute: date.getUTCMinutes()};
}
