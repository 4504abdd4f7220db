import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import CelebrationOverlay, {
  CELEBRATION_DURATION_MS,
} from '../../components/today/CelebrationOverlay';
import {useServices} from '../../contexts/ServicesContext';
import {formatCount} from '../../domain/format';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectIsForeground} from '../../store/device/deviceSlice';
import {
  claimCelebration,
  initializeCelebrations,
} from '../../store/stats/celebrationThunks';
import {selectWeeklyGoalProgress} from '../../store/stats/habitSelectors';
import {selectHasLoadedHistory} from '../../store/sync/syncSlice';

const GoalCelebration = () => {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const hasLoadedHistory = useAppSelector(selectHasLoadedHistory);
  const progress = useAppSelector(selectWeeklyGoalProgress);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (hasLoadedHistory) {
      dispatch(initializeCelebrations());
    }
  }, [dispatch, hasLoadedHistory]);

  useEffect(() => {
    if (isFocused && isForeground && dispatch(claimCelebration(progress))) {
      setIsShown(true);
    }
  }, [dispatch, isFocused, isForeground, progress]);

  useEffect(() => {
    if (!isShown) {
      return;
    }
    const deadline = new Date(clock.now().getTime() + CELEBRATION_DURATION_MS);
    return clock.setTimer(deadline, () => setIsShown(false));
  }, [clock, isShown]);

  if (!isShown || !progress.isReached) {
    return null;
  }
  return (
    <CelebrationOverlay
      title="Weekly goal reached!"
      message={
        progress.weekStreak > 1
          ? `That’s ${progress.weekStreak} weeks in a row.`
          : `${formatCount(progress.visitedDays, 'day')} this week. Well done.`
      }
    />
  );
};

export default GoalCelebration;
