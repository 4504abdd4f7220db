import './mockNativeLibraries';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import AndroidTimePicker from '../views/AndroidTimePicker';
import GymMap from '../views/GymMap';
import IosTimePicker from '../views/IosTimePicker';

const PICKED_DATE = new Date('2000-01-01T19:30Z');

function createPickerProps() {
  jest.clearAllMocks();
  return {
    label: 'Start',
    value: {hour: 18, minute: 5},
    uses24HourClock: true,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

test('the iOS picker reports the time of day', () => {
  const props = createPickerProps();
  render(<IosTimePicker {...props} />);

  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith({hour: 19, minute: 30});
});

test('the Android dialog reports the confirmed time and closes', () => {
  const props = createPickerProps();
  render(<AndroidTimePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith({hour: 19, minute: 30});
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('the Android dialog does not reopen when its parent renders', () => {
  const props = createPickerProps();
  render(<AndroidTimePicker {...props} />);

  screen.rerender(<AndroidTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['dragEnd', () => screen.getByLabelText('Gym location')],
  ['press', () => screen.root],
])('the map event %s moves the pin', (eventName, getTarget) => {
  const pin = {lat: 52.52, lng: 13.4};
  const onPinChange = jest.fn();
  render(
    <GymMap center={pin} pin={pin} radiusM={100} onPinChange={onPinChange} />,
  );

  fireEvent(getTarget(), eventName, {
    nativeEvent: {coordinate: {latitude: 52.53, longitude: 13.41}},
  });

  expect(onPinChange).toHaveBeenCalledWith({lat: 52.53, lng: 13.41});
});
