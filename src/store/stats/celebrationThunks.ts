import {addLocalDays} from '../../domain/rules';
import type {WeeklyGoalProgress} from '../../domain/weeklyGoal';
import {DAYS_PER_WEEK} from '../../domain/weeks';
import {preferencesChanged, selectPreferences} from '../preferencesSlice';
import type {AppThunk} from '../types';
import {selectWeeklyGoalProgress} from './habitSelectors';

/** Marks every goal that the restored history already meets as celebrated. Only the first call has an effect. */
export const initializeCelebrations =
  (): AppThunk<void> => (dispatch, getState) => {
    if (selectPreferences(getState()).celebratedWeekStart !== null) {
      return;
    }
    const {isReached, weekStart} = selectWeeklyGoalProgress(getState());
    const celebratedWeekStart = isReached
      ? weekStart
      : addLocalDays(weekStart, -DAYS_PER_WEEK);
    dispatch(preferencesChanged({celebratedWeekStart}));
  };

/** Returns true once for each week whose goal is reached after `initializeCelebrations`. */
export const claimCelebration =
  ({isReached, weekStart}: WeeklyGoalProgress): AppThunk<boolean> =>
  (dispatch, getState) => {
    const {celebratedWeekStart} = selectPreferences(getState());
    const isDue =
      isReached &&
      celebratedWeekStart !== null &&
      celebratedWeekStart < weekStart;
    if (isDue) {
      dispatch(preferencesChanged({celebratedWeekStart: weekStart}));
    }
    return isDue;
  };
