import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import type {TimePickerProps} from '../../views';
import {fromPickerDate, PICKER_TIME_ZONE, toPickerDate} from './pickerDate';

const AndroidTimePicker = (props: TimePickerProps) => {
  // The dialog opens once: opening it again on a render would reset the dial.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: propsRef.current.uses24HourClock,
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(propsRef.current.value),
      onValueChange(_event, date) {
        propsRef.current.onChange(fromPickerDate(date));
        propsRef.current.onClose();
      },
      onDismiss: () => propsRef.current.onClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

export default AndroidTimePicker;
