import {useState} from 'react';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {getErrorMessage} from '../../domain/errorMessages';
import {hasErrorCode} from '../../domain/requestError';
import {getSignInErrorMessage} from '../../domain/signInForm';
import type {Passkey} from '../../domain/types';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {PasskeyError, type PasskeyErrorCode} from '../../services/passkeys';
import {
  registerPasskey,
  signInWithPasskey,
} from '../../store/session/passkeyThunks';

const SIGN_IN_CAUSES: Partial<Record<PasskeyErrorCode, string>> = {
  cancelled: 'Passkey sign-in was cancelled.',
  unsupported: 'This phone can’t use passkeys.',
  no_passkey: 'There’s no passkey on this phone.',
};

const REGISTRATION_MESSAGES: Partial<Record<PasskeyErrorCode, string>> = {
  cancelled: 'No passkey was added. E-mail sign-in still works.',
  unsupported:
    'This phone isn’t set up for passkeys. E-mail sign-in still works.',
  already_registered: 'This phone already has your passkey.',
};

function describeSignInError(error: unknown): string {
  if (error instanceof PasskeyError) {
    return `${SIGN_IN_CAUSES[error.code] ?? 'The passkey didn’t work.'} Use your e-mail instead.`;
  }
  return hasErrorCode(error, 'invalid_passkey')
    ? `${getErrorMessage(error)} Use your e-mail instead.`
    : getSignInErrorMessage(error);
}

function describeRegistrationError(error: unknown): string {
  return error instanceof PasskeyError
    ? (REGISTRATION_MESSAGES[error.code] ??
        'The passkey couldn’t be added. Please try again.')
    : getErrorMessage(error);
}

function usePasskeyCeremony(
  ceremony: () => Promise<void>,
  describeError: (error: unknown) => string,
) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(describeError(error));
  const clearError = () => setErrorMessage(undefined);

  const [startCeremony, isBusy] = useAsyncAction(async () => {
    clearError();
    try {
      await ceremony();
    } catch (error) {
      // A rethrown error becomes a crash report, and only `failed` can be a defect.
      if (!(error instanceof PasskeyError) || error.code === 'failed') {
        throw error;
      }
      showError(error);
    }
  }, showError);

  return {startCeremony, isBusy, errorMessage, clearError};
}

export function usePasskeySignIn() {
  const dispatch = useAppDispatch();
  return usePasskeyCeremony(
    () => dispatch(signInWithPasskey()),
    describeSignInError,
  );
}

export function usePasskeyRegistration(
  onRegistered: (passkey: Passkey) => void,
) {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return usePasskeyCeremony(async () => {
    onRegistered(await dispatch(registerPasskey()));
    showSnackbar('Passkey added');
  }, describeRegistrationError);
}
