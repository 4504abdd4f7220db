import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import {useAndroidBackButton} from '../../hooks/useAndroidBackButton';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectGyms} from '../../store/gyms/gymsSlice';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {spacing} from '../../theme';
import GymForm from '../gyms/GymForm';
import {useGymForm} from '../gyms/useGymForm';

const GymSetupScreen = () => {
  const dispatch = useAppDispatch();
  // A gym exists already if the process ended during an earlier save.
  const gym = useAppSelector(selectGyms).at(0);
  const form = useGymForm(gym);
  const finishStep = () => dispatch(onboardingStepChanged('permissions'));
  const returnToProfile = useCallback(
    () => dispatch(onboardingStepChanged('profile')),
    [dispatch],
  );
  useAndroidBackButton(returnToProfile);

  return (
    <ScreenContainer>
      <ScreenHeader title="Where do you train?" onBack={returnToProfile}>
        <Button
          label="Skip"
          variant="text"
          size="small"
          onPress={finishStep}
          style={styles.skipButton}
        />
      </ScreenHeader>
      <GymForm form={form} gymId={gym?.id} onSaved={finishStep} />
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  skipButton: {marginRight: -spacing.md},
});

export default GymSetupScreen;
