import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeletionOutcome} from '../../domain/accountDeletion';
import {DEFAULT_WEEKLY_GOAL_DAYS} from '../../domain/rules';
import type {User} from '../../domain/types';

type OnboardingStep = 'profile' | 'gym' | 'permissions' | 'passkey';

interface SessionState {
  /** The owner of all stored data. Stays set when only the token has expired. */
  user: User | null;
  /** Null once onboarding is complete. */
  onboardingStep: OnboardingStep | null;
  /** Set from sending `DELETE /account` until the phone learns whether the account exists. */
  deletionRequestedAt: string | null;
  /** Shown on the sign-in screen until dismissed. */
  deletionOutcome: DeletionOutcome | null;
}

const initialState: SessionState = {
  user: null,
  onboardingStep: null,
  deletionRequestedAt: null,
  deletionOutcome: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload: user}: PayloadAction<User>) {
      state.user = user;
      state.deletionOutcome = null;
      if (user.handle === null) {
        state.onboardingStep = 'profile';
      }
    },
    userReceived(state, {payload}: PayloadAction<User>) {
      state.user = payload;
      state.deletionRequestedAt = null;
    },
    onboardingStepChanged(
      state,
      {payload}: PayloadAction<OnboardingStep | null>,
    ) {
      state.onboardingStep = payload;
    },
    deletionRequested(state, {payload}: PayloadAction<string>) {
      state.deletionRequestedAt = payload;
    },
    deletionOutcomeChanged(
      state,
      {payload}: PayloadAction<DeletionOutcome | null>,
    ) {
      state.deletionOutcome = payload;
    },
  },
  selectors: {
    selectCurrentUser: state => state.user,
    selectOnboardingStep: state => state.onboardingStep,
    selectDeletionRequestedAt: state => state.deletionRequestedAt,
    selectDeletionOutcome: state => state.deletionOutcome,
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

export const {
  signedIn,
  userReceived,
  onboardingStepChanged,
  deletionRequested,
  deletionOutcomeChanged,
} = sessionSlice.actions;
export const {
  selectCurrentUser,
  selectOnboardingStep,
  selectDeletionRequestedAt,
  selectDeletionOutcome,
  selectWeeklyGoalDays,
  requireUserId,
} = sessionSlice.selectors;
