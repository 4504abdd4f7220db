import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import FormScrollView from '../../components/FormScrollView';
import HeroIcon from '../../components/account/HeroIcon';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ScreenContainer from '../../components/ScreenContainer';
import StepIndicator from '../../components/StepIndicator';
import {useAppDispatch} from '../../hooks/useAppStore';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {spacing} from '../../theme';
import ProfileForm from '../account/ProfileForm';
import SignOutSheet from '../account/SignOutSheet';
import {useProfileForm} from '../account/useProfileForm';

const ProfileSetupScreen = () => {
  const dispatch = useAppDispatch();
  const form = useProfileForm(() => dispatch(onboardingStepChanged('gym')));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScreenContainer>
      <FormScrollView>
        <View style={styles.header}>
          {/* A member who signed in with a second address lands here. */}
          <IconButton
            icon="arrow-left"
            label="Use another e-mail"
            color="onSurface"
            onPress={() => setIsSheetOpen(true)}
          />
          <View style={styles.steps}>
            <StepIndicator currentStep={1} />
          </View>
        </View>
        <AppText role="heading" variant="screenTitle">
          What should friends call you?
        </AppText>
        <AppText color="onSurfaceVariant">
          They find you by your exact handle.
        </AppText>
        <HeroIcon name="account" />
        <ProfileForm form={form} submitLabel="Continue" />
      </FormScrollView>
      {isSheetOpen && <SignOutSheet onCancel={() => setIsSheetOpen(false)} />}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.md,
  },
  steps: {flex: 1},
});

export default ProfileSetupScreen;
