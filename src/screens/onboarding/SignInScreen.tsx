import {StyleSheet, useWindowDimensions, View} from 'react-native';
import FormScrollView from '../../components/FormScrollView';
import WelcomeIllustration from '../../components/account/WelcomeIllustration';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import ScreenContainer from '../../components/ScreenContainer';
import {useAppSelector} from '../../hooks/useAppStore';
import type {AppScreenProps} from '../../navigation/types';
import {
  selectCurrentUser,
  selectDeletionOutcome,
} from '../../store/session/sessionSlice';
import {spacing} from '../../theme';
import SessionNotice from '../account/SessionNotice';
import SignInForm from '../account/SignInForm';

/** In a lower window, the illustration would push the form off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 720;

const SignInScreen = ({navigation}: AppScreenProps<'SignIn'>) => {
  const {height, fontScale} = useWindowDimensions();
  const user = useAppSelector(selectCurrentUser);
  const deletionOutcome = useAppSelector(selectDeletionOutcome);
  const hasIllustration =
    !user && !deletionOutcome && height / fontScale >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <ScreenContainer>
      <FormScrollView>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Logo size={80} />
            <AppText role="heading" variant="screenTitle" align="center">
              Gym Check Friend
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              Just show up. Your visit logs itself,{'\n'}and your friends know
              you made it.
            </AppText>
          </View>
          {hasIllustration && <WelcomeIllustration />}
        </View>
        <SessionNotice />
        <SignInForm
          defaultEmail={user?.email ?? ''}
          onCodeSent={email => navigation.navigate('CodeEntry', {email})}
        />
      </FormScrollView>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xl,
    paddingBottom: spacing.sm,
  },
  brand: {alignItems: 'center', gap: spacing.md},
});

export default SignInScreen;
