import {StyleSheet} from 'react-native';
import FormFooter from '../../components/FormFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenScrollView from '../../components/ScreenScrollView';
import StepIndicator from '../../components/StepIndicator';
import {useServices} from '../../contexts/ServicesContext';
import {
  findLocationProblem,
  findNextLocationPrompt,
  findNextPrompt,
} from '../../domain/autoRecord';
import type {PermissionName} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useIsCompact} from '../../hooks/useIsCompact';
import {selectPermissions} from '../../store/device/deviceSlice';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {radii, spacing} from '../../theme';
import {LOCATION_DISCLOSURE} from '../autoRecord/autoRecordMessages';
import PermissionList from '../autoRecord/PermissionList';
import ProblemBanner from '../autoRecord/ProblemBanner';

const PROMPT_ORDER: PermissionName[] = [
  'locationWhileUsing',
  'locationAlways',
  'notifications',
];

const PermissionSetupScreen = () => {
  const dispatch = useAppDispatch();
  const {passkeys} = useServices();
  const isCompact = useIsCompact();
  const permissions = useAppSelector(selectPermissions);
  const problem = findLocationProblem(permissions);
  const grantedCount = PROMPT_ORDER.filter(
    name => permissions[name] === 'granted',
  ).length;
  const finishStep = () =>
    dispatch(onboardingStepChanged(passkeys.isSupported() ? 'passkey' : null));

  return (
    <ScreenContainer>
      <ScreenScrollView>
        <StepIndicator currentStep={3} />
        {!isCompact && (
          <Card style={styles.illustration}>
            <ProgressRing
              size={120}
              progress={grantedCount / PROMPT_ORDER.length}>
              <Icon name="map-marker-check" size={56} color="primary" />
            </ProgressRing>
          </Card>
        )}
        <AppText role="heading" variant="screenTitle">
          Let visits log themselves
        </AppText>
        <AppText color="onSurfaceVariant">{LOCATION_DISCLOSURE}</AppText>
        <PermissionList names={PROMPT_ORDER} />
        {problem && !findNextLocationPrompt(permissions) && (
          <ProblemBanner problem={problem} />
        )}
        <FormFooter>
          {problem && (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              You can always check in by hand.
            </AppText>
          )}
          {findNextPrompt(permissions) ? (
            <Button label="Not now" variant="text" onPress={finishStep} />
          ) : (
            <Button label="Continue" onPress={finishStep} />
          )}
        </FormFooter>
      </ScreenScrollView>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});

export default PermissionSetupScreen;
