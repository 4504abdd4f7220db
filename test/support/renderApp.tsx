import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../src/App';

configure({asyncUtilTimeout: 10000});

// React captures a stack trace for each element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

// Answers from the real server arrive outside `act`, and tests wait for their effect.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Mounts the whole app on a phone from `startPhone`. */
export function renderApp(phone) {
  render(<App services={phone} store={phone.store} />);
}

export async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

export async function pressTab(name) {
  await userEvent.press(await screen.findByRole('tab', {name}));
}
