import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../../theme';
import type {TimePickerProps} from '../../views';
import {fromPickerDate, PICKER_TIME_ZONE, toPickerDate} from './pickerDate';

const IosTimePicker = ({
  label,
  value,
  uses24HourClock,
  onChange,
}: TimePickerProps) => {
  const theme = useAppTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      // UIDatePicker takes its hour format from the locale.
      locale={uses24HourClock ? 'en-GB' : 'en-US'}
      themeVariant={theme.dark ? 'dark' : 'light'}
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      style={styles.picker}
    />
  );
};

export default IosTimePicker;

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
