import {AppState} from 'react-native';
import {lifecycle} from '../lifecycle';

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('the app states %j report the foreground changes %j', (states, expected) => {
  AppState.currentState = 'active';
  const changes = [];
  lifecycle.onForegroundChange(isForeground => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach(emitState);

  expect(changes).toEqual(expected);
});
