import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type MainTabParamList = {
  Today: undefined;
  Friends: {handle?: string} | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  SignIn: undefined;
  CodeEntry: {email: string};

  ProfileSetup: undefined;
  GymSetup: undefined;
  PermissionSetup: undefined;
  PasskeyOffer: undefined;

  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  DayDetail: {localDate: string};
  DiaryEditor: {localDate: string};
  ProfileForm: undefined;
  Gyms: undefined;
  GymForm: {gymId?: string};
  AutoRecord: undefined;
  WeeklyGoal: undefined;
  BlockedPeople: undefined;
  Passkeys: undefined;
  Privacy: undefined;
};

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

export type TabScreenProps<Name extends keyof MainTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<MainTabParamList, Name>,
    NativeStackScreenProps<AppStackParamList>
  >;
