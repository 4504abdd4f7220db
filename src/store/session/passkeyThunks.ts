import type {Passkey} from '../../domain/types';
import {PasskeyError} from '../../services/passkeys';
import type {AppThunk} from '../types';
import {startSession} from './sessionThunks';

export const signInWithPasskey =
  (): AppThunk =>
  async (dispatch, _getState, {api, passkeys}) => {
    if (!passkeys.isSupported()) {
      throw new PasskeyError('unsupported');
    }
    const options = await api.createPasskeyAuthenticationOptions();
    const assertion = await passkeys.getAssertion(options);
    await dispatch(startSession(await api.authenticateWithPasskey(assertion)));
  };

export const registerPasskey =
  (): AppThunk<Promise<Passkey>> =>
  async (_dispatch, _getState, {api, passkeys}) => {
    const options = await api.createPasskeyRegistrationOptions();
    return api.registerPasskey(await passkeys.createCredential(options));
  };

export const listPasskeys =
  (): AppThunk<Promise<Passkey[]>> =>
  (_dispatch, _getState, {api}) =>
    api.listPasskeys();

export const deletePasskey =
  (passkeyId: string): AppThunk =>
  (_dispatch, _getState, {api}) =>
    api.deletePasskey(passkeyId);
