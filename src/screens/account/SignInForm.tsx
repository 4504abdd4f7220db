import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import SignInButton from '../../components/account/SignInButton';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import {hasErrorCode} from '../../domain/requestError';
import {emailFormSchema, getSignInErrorMessage} from '../../domain/signInForm';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {sendSignInCode} from '../../store/session/sessionThunks';
import {usePasskeySignIn} from './usePasskeyCeremony';

interface SignInFormProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
}

const SignInForm = ({defaultEmail, onCodeSent}: SignInFormProps) => {
  const dispatch = useAppDispatch();
  const passkey = usePasskeySignIn();
  const {control, formState, handleSubmit, setError, clearErrors} = useForm({
    resolver: valibotResolver(emailFormSchema),
    values: {email: defaultEmail},
  });
  const requestErrorMessage = formState.errors.root?.message;

  const [submitEmail, isSending] = useAsyncAction(
    () => {
      passkey.clearError();
      return handleSubmit(async ({email}) => {
        // The next screen's KeyboardAvoidingView ignores a keyboard that is already open.
        Keyboard.dismiss();
        await dispatch(sendSignInCode(email));
        onCodeSent(email);
      })();
    },
    error =>
      setError(hasErrorCode(error, 'invalid_email') ? 'email' : 'root', {
        message: getSignInErrorMessage(error),
      }),
  );

  function submitPasskey() {
    clearErrors();
    passkey.startCeremony();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="Your e-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <FieldError message={requestErrorMessage ?? passkey.errorMessage} />
      <SignInButton
        label="Send me a code"
        errorMessage={requestErrorMessage}
        isBusy={isSending}
        isDisabled={passkey.isBusy}
        onPress={submitEmail}
      />
      <SignInButton
        label="Sign in with a passkey"
        icon="key-variant"
        variant="surface"
        errorMessage={passkey.errorMessage}
        isBusy={passkey.isBusy}
        isDisabled={isSending}
        onPress={submitPasskey}
      />
    </>
  );
};

export default SignInForm;
