import TextField from '../../src/components/TextField';
import {formatTimeOfDay} from '../../src/domain/format';
import type {TimePickerProps} from '../../src/services/views';

const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)$/;

/** Takes the time as typed text, in place of the native wheel or dialog. */
const FakeTimePicker = ({label, value, onChange, onClose}: TimePickerProps) => (
  <TextField
    key={label}
    label={`${label} (24-hour hh:mm)`}
    autoFocus
    defaultValue={formatTimeOfDay(value, true)}
    onSubmitEditing={onClose}
    onChangeText={text => {
      const match = TIME_PATTERN.exec(text.trim());
      if (match) {
        onChange({hour: Number(match[1]), minute: Number(match[2])});
      }
    }}
  />
);

export default FakeTimePicker;
