import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from './renderApp';
import {startServer} from './testPhone';

/** Starts a server with a user who is at the gym, so that Today offers the diary. */
export async function startServerWithOpenVisit() {
  const server = await startServer();
  const sam = await server.createAccount('sam');
  await sam.addVisit('2027-03-08T17:30:00+01:00', null);
  return {server, sam};
}

/** Mounts the app, opens the editor from Today and resolves to `phone`. */
export async function openEditor(phone) {
  renderApp(phone);
  await pressButton(/your diary/);
  await screen.findByLabelText('Diary text');
  return phone;
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function listFieldValues(labelPattern) {
  return screen
    .queryAllByLabelText(labelPattern)
    .map(input => input.props.value);
}

export function waitForEditorToClose() {
  return waitFor(() => expect(listFieldValues('Diary text')).toEqual([]));
}
