import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from './renderApp';

/** Enters `time` (hh:mm) in the open picker of the "Start" or "End" field. */
export async function enterTime(field, time) {
  fireEvent.changeText(
    await screen.findByLabelText(`${field} (24-hour hh:mm)`),
    time,
  );
}

/** Opens the picker of the "Start" or "End" field and enters `time`. */
export async function pickTime(field, time) {
  await pressButton(new RegExp(`^${field}[:,]`));
  await enterTime(field, time);
}
