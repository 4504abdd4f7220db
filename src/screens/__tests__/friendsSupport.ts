import {fireEvent, screen} from '@testing-library/react-native';
import {pressTab, renderApp} from '../../../test/support/renderApp';
import {startSignedInPhone} from '../../../test/support/testPhone';

export async function openFriends(server, account, options?) {
  const phone = await startSignedInPhone(server, account, options);
  renderApp(phone);
  await pressTab(/^Friends/);
  await screen.findByLabelText('Search by exact handle');
  return phone;
}

export function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search by exact handle'), query);
}

export function submitQuery(query) {
  typeQuery(query);
  fireEvent(screen.getByLabelText('Search by exact handle'), 'submitEditing');
}

/** Creates a user who follows `account` and is not followed back. */
export async function createFollower(server, account, handle) {
  const follower = await server.createAccount(handle);
  await follower.followUser(account);
  return follower;
}
