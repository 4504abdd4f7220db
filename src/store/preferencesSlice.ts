import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Preferences {
  isInstantAlertsEnabled: boolean;
  isNotificationPromptDismissed: boolean;
  /** The start date of the last week whose goal was celebrated. */
  celebratedWeekStart: string | null;
}

const initialState: Preferences = {
  isInstantAlertsEnabled: true,
  isNotificationPromptDismissed: false,
  celebratedWeekStart: null,
};

/** Settings that belong to this phone and are not uploaded. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
  selectors: {
    selectPreferences: state => state,
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const {selectPreferences} = preferencesSlice.selectors;
