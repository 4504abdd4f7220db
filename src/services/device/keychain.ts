import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '../storage';
import {APP_GROUP, KEYCHAIN_SERVICE} from './identifiers';

// The access group shares the item with the iOS widget. Android ignores it.
const ITEM = {service: KEYCHAIN_SERVICE, accessGroup: APP_GROUP};

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword(ITEM);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    // Background tasks read the token while the phone is locked.
    const result = await setGenericPassword('session', token, {
      ...ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain refused to store ${KEYCHAIN_SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword(ITEM);
  },
};
