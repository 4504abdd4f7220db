import StatusCard from '../../components/today/StatusCard';
import {formatClockTime, formatVisitTimes} from '../../domain/format';
import {MIN_VISIT_MINUTES} from '../../domain/rules';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  selectExpectedGeofences,
  selectOwnStatus,
} from '../../store/detection/detectionSelectors';
import {checkIn, checkOut} from '../../store/detection/detectionThunks';
import {selectUses24HourClock} from '../../store/device/deviceSlice';
import {selectGymById} from '../../store/gyms/gymsSlice';
import {selectStreaks} from '../../store/stats/habitSelectors';
import type {AppThunk, RootState} from '../../store/types';

function selectInvitation(state: RootState): string {
  const {currentStreakDays} = selectStreaks(state);
  if (currentStreakDays > 0) {
    return `Go today to make it ${currentStreakDays + 1} in a row`;
  }
  const geofences = selectExpectedGeofences(state);
  if (geofences.length > 1) {
    return 'We’ll check you in when you arrive';
  }
  const gym = selectGymById(state, geofences[0]?.gymId);
  return gym
    ? `We’ll check you in at ${gym.name}`
    : 'Check in when you get there';
}

function selectDescription(state: RootState): string {
  const status = selectOwnStatus(state);
  const uses24HourClock = selectUses24HourClock(state);
  const getGymName = (gymId: string | null) =>
    selectGymById(state, gymId)?.name ?? 'Gym';

  switch (status.kind) {
    case 'atGym': {
      const {gymId, start, timeZone} = status.visit;
      return `${getGymName(gymId)} · since ${formatClockTime(start, {timeZone, uses24HourClock})}`;
    }
    case 'arriving':
      return `Welcome to ${getGymName(status.dwell.presence.gymId)}`;
    case 'visited':
      return status.visitCount > 1
        ? `${status.visitCount} visits · last ${formatVisitTimes(status.visit, uses24HourClock)}`
        : `${getGymName(status.visit.gymId)} · ${formatVisitTimes(status.visit, uses24HourClock)}`;
    case 'tooShort':
      return `Visits count from ${MIN_VISIT_MINUTES} minutes`;
    case 'notYet':
      return selectInvitation(state);
  }
}

const OwnStatusSection = () => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectOwnStatus);
  const description = useAppSelector(selectDescription);
  const [runThunk, isBusy] = useAsyncAction((thunk: AppThunk) =>
    dispatch(thunk),
  );

  return (
    <StatusCard
      status={status}
      description={description}
      isBusy={isBusy}
      onCheckIn={() => runThunk(checkIn())}
      onCheckOut={() => runThunk(checkOut())}
    />
  );
};

export default OwnStatusSection;
