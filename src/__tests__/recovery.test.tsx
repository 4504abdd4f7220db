import {screen} from '@testing-library/react-native';
import {addCleanup} from '../../test/support/cleanup';
import {pressButton, renderApp} from '../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../test/support/testPhone';
import * as greetingModule from '../screens/today/Greeting';

let phone;

beforeEach(async () => {
  const server = await startServer();
  phone = await startSignedInPhone(server, await server.createAccount('sam'));
});

test('a failed read shows the recovery screen, and a retry opens Today', async () => {
  const getMany = jest.fn().mockRejectedValue(new Error('SQLITE_IOERR'));
  renderApp(
    await phone.restartProcess({
      services: {storage: {...phone.storage, getMany}},
    }),
  );
  expect(
    await screen.findByText('We couldn’t open your data'),
  ).toBeOnTheScreen();

  getMany.mockImplementation(phone.storage.getMany);
  await pressButton('Try again');

  expect(await screen.findByText('Hi, Sam')).toBeOnTheScreen();
});

test('a render error is reported and shows the recovery screen, and a retry opens Today', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  addCleanup(() => consoleError.mockRestore());
  const error = new Error('Render failed');
  const renderGreeting = jest
    .spyOn(greetingModule, 'default')
    .mockImplementation(() => {
      throw error;
    });
  renderApp(phone);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.crashReporter.errors).toEqual([error]);

  renderGreeting.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Hi, Sam')).toBeOnTheScreen();
});
