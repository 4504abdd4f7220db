import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_WEEKLY_GOAL_DAYS} from '../../domain/rules';
import type {User} from '../../domain/types';

export type OnboardingStep = 'profile' | 'gym' | 'permissions' | 'passkey';

interface SessionState {
  /** The owner of all stored data. Stays set when only the token has expired. */
  user: User | null;
  /** Null once onboarding is complete. */
  onboardingStep: OnboardingStep | null;
}

const initialState: SessionState = {user: null, onboardingStep: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload: user}: PayloadAction<User>) {
      state.user = user;
      if (user.handle === null) {
        state.onboardingStep = 'profile';
      }
    },
    userReceived(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    onboardingStepChanged(
      state,
      {payload}: PayloadAction<OnboardingStep | null>,
    ) {
      state.onboardingStep = payload;
    },
  },
  selectors: {
    selectCurrentUser: state => state.user,
    selectOnboardingStep: state => state.onboardingStep,
    selectWeeklyGoalDays: state =>
      state.user?.weeklyGoalDays ?? DEFAULT_WEEKLY_GOAL_DAYS,
    /** For thunks that only a user's own screens can start. */
    requireUserId(state) {
      if (state.user === null) {
        throw new Error('Expected a stored user; session.user is null');
      }
      return state.user.id;
    },
  },
});

export const {signedIn, userReceived, onboardingStepChanged} =
  sessionSlice.actions;
export const {
  selectCurrentUser,
  selectOnboardingStep,
  selectWeeklyGoalDays,
  requireUserId,
} = sessionSlice.selectors;
