import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useServices} from '../../contexts/ServicesContext';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {formatTimer} from '../../domain/format';
import {getSignInErrorMessage} from '../../domain/signInForm';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import {sendSignInCode} from '../../store/session/sessionThunks';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent(): void;
}

const ResendCodeButton = ({email, onCodeSent}: ResendCodeButtonProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {clock} = useServices();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const remainingSeconds =
    RESEND_DELAY_SECONDS - useElapsedSeconds(sentAt.getTime());

  const [resendCode, isSending] = useAsyncAction(
    async () => {
      await dispatch(sendSignInCode(email));
      setSentAt(clock.now());
      onCodeSent();
      showSnackbar('A new code is on its way');
    },
    error => showSnackbar(getSignInErrorMessage(error)),
  );

  return remainingSeconds > 0 ? (
    <AppText color="onSurfaceVariant" align="center" style={styles.countdown}>
      Send a new code in {formatTimer(remainingSeconds)}
    </AppText>
  ) : (
    <Button
      label="Send a new code"
      variant="text"
      isBusy={isSending}
      onPress={resendCode}
    />
  );
};

const styles = StyleSheet.create({
  // As high as the button that replaces it.
  countdown: {paddingVertical: 15, fontVariant: ['tabular-nums']},
});

export default ResendCodeButton;
