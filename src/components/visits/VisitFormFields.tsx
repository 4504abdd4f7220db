import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {
  formatLocalDate,
  formatMinutes,
  formatTimeOfDay,
} from '../../domain/format';
import {
  deriveVisitOutcome,
  findIntervalError,
  getTimeOfDay,
  type VisitInterval,
} from '../../domain/rules';
import type {Gym} from '../../domain/types';
import {
  endsOnNextDay,
  resolveVisitInterval,
  type VisitFormValues,
} from '../../domain/visitForm';
import type {VisitSchemaContext} from '../../domain/visitSchema';
import {useIsCompact} from '../../hooks/useIsCompact';
import {spacing} from '../../theme';
import AppText from '../AppText';
import FieldError from '../FieldError';
import GymField from './GymField';
import PickerField from './PickerField';
import {DISCARDED_VISIT_NOTE} from './visitNotes';

type FieldName = keyof VisitFormValues;

interface VisitFormFieldsProps {
  control: Control<VisitFormValues, unknown, VisitInterval>;
  context: VisitSchemaContext;
  gyms: Gym[];
  initialOpenField?: FieldName;
}

function describeLength(interval: VisitInterval): string {
  const {minutes, state} = deriveVisitOutcome(interval);
  if (minutes === null) {
    return 'In progress';
  }
  if (findIntervalError(interval) === 'visit_end_not_after_start') {
    return 'Pick an end after the start';
  }
  return state === 'discarded' ? DISCARDED_VISIT_NOTE : formatMinutes(minutes);
}

const VisitFormFields = ({
  control,
  context,
  gyms,
  initialOpenField,
}: VisitFormFieldsProps) => {
  const {TimePicker} = useServices().views;
  const timeIcon = useIsCompact() ? undefined : 'clock-outline';
  const [openField, setOpenField] = useState(initialOpenField);
  const start = useController({control, name: 'start', rules: {deps: 'end'}});
  const end = useController({control, name: 'end', rules: {deps: 'start'}});
  const gym = useController({control, name: 'gymId'});

  const {localDate, timeZone, now, uses24HourClock} = context;
  const interval = resolveVisitInterval(
    {start: start.field.value, end: end.field.value},
    context,
  );
  const error = start.fieldState.error ?? end.fieldState.error;
  const closePicker = () => setOpenField(undefined);
  const togglePicker = (name: FieldName) =>
    setOpenField(openField === name ? undefined : name);

  return (
    <>
      <View style={styles.times}>
        <PickerField
          label="Start"
          value={formatTimeOfDay(start.field.value, uses24HourClock)}
          icon={timeIcon}
          isOpen={openField === 'start'}
          isInvalid={start.fieldState.invalid}
          onPress={() => togglePicker('start')}
          style={styles.time}
        />
        <PickerField
          label={
            endsOnNextDay({...interval, localDate, timeZone})
              ? 'End, next day'
              : 'End'
          }
          value={
            end.field.value
              ? formatTimeOfDay(end.field.value, uses24HourClock)
              : 'Still here'
          }
          icon={timeIcon}
          isOpen={openField === 'end'}
          isInvalid={end.fieldState.invalid}
          onPress={() => togglePicker('end')}
          style={styles.time}
        />
      </View>
      {error ? (
        <FieldError message={error.message} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant">
          {formatLocalDate(localDate)} · {describeLength(interval)}
        </AppText>
      )}
      {openField === 'start' && (
        <TimePicker
          label="Start"
          value={start.field.value}
          uses24HourClock={uses24HourClock}
          onChange={start.field.onChange}
          onClose={closePicker}
        />
      )}
      {openField === 'end' && (
        <TimePicker
          label="End"
          value={end.field.value ?? getTimeOfDay(now, timeZone)}
          uses24HourClock={uses24HourClock}
          onChange={end.field.onChange}
          onClose={closePicker}
        />
      )}
      {gyms.length > 0 && (
        <GymField
          gyms={gyms}
          gymId={gym.field.value}
          isOpen={openField === 'gymId'}
          onToggle={() => togglePicker('gymId')}
          onChange={gym.field.onChange}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  times: {flexDirection: 'row', gap: spacing.md},
  time: {flex: 1},
});

export default VisitFormFields;
