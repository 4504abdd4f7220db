import FormFooter from '../../components/FormFooter';
import HeroIcon from '../../components/account/HeroIcon';
import InfoRow from '../../components/InfoRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import RowGroup from '../../components/RowGroup';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenScrollView from '../../components/ScreenScrollView';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useIsCompact} from '../../hooks/useIsCompact';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {usePasskeyRegistration} from '../account/usePasskeyCeremony';

const PasskeyOfferScreen = () => {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const finishOnboarding = () => dispatch(onboardingStepChanged(null));
  const {startCeremony, isBusy, errorMessage} =
    usePasskeyRegistration(finishOnboarding);

  return (
    <ScreenContainer>
      <ScreenScrollView>
        <HeroIcon name="fingerprint" size={isCompact ? 72 : 144} />
        <AppText role="heading" variant="screenTitle">
          Skip the code next time
        </AppText>
        <AppText color="onSurfaceVariant">
          A passkey signs you in with your face, fingerprint or screen lock.
        </AppText>
        <RowGroup>
          <InfoRow
            icon="lightning-bolt"
            title="Nothing to type"
            subtitle="One tap and you’re in"
          />
          <InfoRow
            icon="email"
            title="E-mail still works"
            subtitle="You can always ask for a code"
          />
        </RowGroup>
        <FormFooter>
          <FieldError message={errorMessage} />
          <Button
            label="Add a passkey"
            icon="key-variant"
            isBusy={isBusy}
            onPress={startCeremony}
          />
          <Button
            label="Not now"
            variant="text"
            isDisabled={isBusy}
            onPress={finishOnboarding}
          />
        </FormFooter>
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default PasskeyOfferScreen;
