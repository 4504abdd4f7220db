import {formatDayAndTime} from '../../domain/format';
import {selectLastArrivalAt} from '../../store/detection/detectionSlice';
import {selectTimeFormat, selectToday} from '../../store/device/deviceSlice';
import type {RootState} from '../../store/types';

/** "today at 18:05", or null if this phone has detected no arrival. */
export function selectLastArrivalText(state: RootState): string | null {
  const arrivedAt = selectLastArrivalAt(state);
  return (
    arrivedAt &&
    formatDayAndTime(arrivedAt, selectToday(state), selectTimeFormat(state))
  );
}
