import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import DayDetailScreen from '../screens/DayDetailScreen';
import DiaryEditorScreen from '../screens/DiaryEditorScreen';
import CodeEntryScreen from '../screens/onboarding/CodeEntryScreen';
import GymSetupScreen from '../screens/onboarding/GymSetupScreen';
import PasskeyOfferScreen from '../screens/onboarding/PasskeyOfferScreen';
import PermissionSetupScreen from '../screens/onboarding/PermissionSetupScreen';
import ProfileSetupScreen from '../screens/onboarding/ProfileSetupScreen';
import SignInScreen from '../screens/onboarding/SignInScreen';
import AutoRecordScreen from '../screens/settings/AutoRecordScreen';
import BlockedPeopleScreen from '../screens/settings/BlockedPeopleScreen';
import GymFormScreen from '../screens/settings/GymFormScreen';
import GymsScreen from '../screens/settings/GymsScreen';
import PasskeysScreen from '../screens/settings/PasskeysScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import ProfileFormScreen from '../screens/settings/ProfileFormScreen';
import WeeklyGoalScreen from '../screens/settings/WeeklyGoalScreen';
import {runBestEffort} from '../store/errorReporting';
import {receiveInitialUrl} from '../store/linkThunks';
import {selectOnboardingStep} from '../store/session/sessionSlice';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import type {RootState} from '../store/types';
import {useAppTheme, type AppTheme} from '../theme';
import MainTabs from './MainTabs';
import type {AppStackParamList} from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

/** The stored state decides which screens exist, so onboarding resumes where it stopped. */
function selectStage(state: RootState) {
  return selectIsSignedIn(state)
    ? (selectOnboardingStep(state) ?? 'main')
    : 'signIn';
}

function toNavigationTheme({dark, colors}: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
}

const AppNavigator = () => {
  const dispatch = useAppDispatch();
  const theme = useAppTheme();
  const stage = useAppSelector(selectStage);

  // On Android the activity, and so its launch URL, can start long after the process.
  useEffect(() => {
    dispatch(runBestEffort(receiveInitialUrl()));
  }, [dispatch]);

  return (
    <NavigationContainer theme={toNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {stage === 'signIn' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {stage === 'profile' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {stage === 'gym' && (
          <Stack.Screen name="GymSetup" component={GymSetupScreen} />
        )}
        {stage === 'permissions' && (
          <Stack.Screen
            name="PermissionSetup"
            component={PermissionSetupScreen}
          />
        )}
        {stage === 'passkey' && (
          <Stack.Screen name="PasskeyOffer" component={PasskeyOfferScreen} />
        )}
        {stage === 'main' && (
          <>
            <Stack.Screen name="MainTabs" component={MainTabs} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
            <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
            <Stack.Screen name="Gyms" component={GymsScreen} />
            <Stack.Screen name="GymForm" component={GymFormScreen} />
            <Stack.Screen name="AutoRecord" component={AutoRecordScreen} />
            <Stack.Screen name="WeeklyGoal" component={WeeklyGoalScreen} />
            <Stack.Screen
              name="BlockedPeople"
              component={BlockedPeopleScreen}
            />
            <Stack.Screen name="Passkeys" component={PasskeysScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
