import {useState} from 'react';
import {StyleSheet} from 'react-native';
import CodeField from '../../components/account/CodeField';
import FormFooter from '../../components/FormFooter';
import SignInButton from '../../components/account/SignInButton';
import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '../../domain/rules';
import {
  getSignInErrorMessage,
  SIGN_IN_UNREACHABLE_MESSAGE,
} from '../../domain/signInForm';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AppScreenProps} from '../../navigation/types';
import {signInWithCode} from '../../store/session/sessionThunks';
import {spacing} from '../../theme';
import ResendCodeButton from '../account/ResendCodeButton';

const CodeEntryScreen = ({navigation, route}: AppScreenProps<'CodeEntry'>) => {
  const {email} = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [submitCode, isSubmitting] = useAsyncAction(
    async (submittedCode: string) => {
      if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
        setErrorMessage(`Enter all ${SIGN_IN_CODE_LENGTH} digits.`);
        return;
      }
      setErrorMessage(undefined);
      await dispatch(signInWithCode(email, submittedCode));
    },
    error => setErrorMessage(getSignInErrorMessage(error)),
  );

  function replaceCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  function handleCodeChange(newCode: string) {
    // Sending an unchanged code again would use up one of its attempts.
    if (isSubmitting || newCode === code) {
      return;
    }
    replaceCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <ScreenContainer>
      <ScreenHeader onBack={navigation.goBack} />
      <ScreenScrollView>
        <AppText role="heading" variant="screenTitle">
          Check your e-mail
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.explanation}>
          We sent a {SIGN_IN_CODE_LENGTH}-digit code to{' '}
          <AppText style={styles.email}>{email}</AppText>. It works for{' '}
          {SIGN_IN_CODE_TTL_MINUTES} minutes.
        </AppText>
        <CodeField
          code={code}
          isInvalid={
            errorMessage !== undefined &&
            errorMessage !== SIGN_IN_UNREACHABLE_MESSAGE
          }
          onChange={handleCodeChange}
        />
        <FieldError message={errorMessage} />
        <FormFooter>
          <SignInButton
            label="Sign in"
            errorMessage={errorMessage}
            isBusy={isSubmitting}
            onPress={() => submitCode(code)}
          />
          <ResendCodeButton email={email} onCodeSent={() => replaceCode('')} />
        </FormFooter>
      </ScreenScrollView>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  explanation: {marginBottom: spacing.lg},
  email: {fontWeight: '700'},
});

export default CodeEntryScreen;
