import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import RadiusSlider from '../RadiusSlider';

/** The thumb's center travels from x = 12 to x = 262, so one point is one meter. */
function renderSlider(radiusM) {
  const onChange = jest.fn();
  render(
    <RadiusSlider label="Radius" radiusM={radiusM} onChange={onChange} />,
    {
      wrapper: GestureHandlerRootView,
    },
  );
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: {layout: {width: 274}},
  });
  return onChange;
}

test('a tap sets the radius at that point', () => {
  const onChange = renderSlider(100);

  act(() =>
    fireGestureHandler(getByGestureTestId('radius-tap'), [
      {state: State.ACTIVE, x: 162},
    ]),
  );

  expect(onChange).toHaveBeenLastCalledWith(200);
});

test('a drag past the end stops at 300 m', () => {
  const onChange = renderSlider(100);

  act(() =>
    fireGestureHandler(getByGestureTestId('radius-pan'), [
      {x: 62},
      {x: 200},
      {x: 400},
    ]),
  );

  expect(onChange).toHaveBeenLastCalledWith(300);
});

test.each([
  ['increment', 100, 110],
  ['decrement', 100, 90],
  ['decrement', 50, 50],
])(
  'a screen reader’s %s changes %d m to %d m',
  (actionName, radiusM, expected) => {
    const onChange = renderSlider(radiusM);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });

    expect(onChange).toHaveBeenLastCalledWith(expected);
  },
);
