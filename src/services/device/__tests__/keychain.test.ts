import './mockNativeLibraries';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from '../keychain';

test('stores the token where a locked phone and the widget can read it', async () => {
  setGenericPassword.mockResolvedValue({storage: 'keychain'});

  await tokenStorage.setToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'com.gymcheckfriend.session',
    accessGroup: 'group.com.gymcheckfriend',
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

test('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow('refused');
});

test.each([
  [{password: 'token-1'}, 'token-1'],
  [false, null],
])('reads the item %j as %j', async (item, expected) => {
  getGenericPassword.mockResolvedValue(item);

  expect(await tokenStorage.getToken()).toBe(expected);
});

test('does not report a failed read as a missing token', async () => {
  getGenericPassword.mockRejectedValue(new Error('Device is locked'));

  await expect(tokenStorage.getToken()).rejects.toThrow('Device is locked');
});
