import {StyleSheet, useWindowDimensions, View} from 'react-native';
import FormTextField from '../../components/FormTextField';
import {spacing} from '../../theme';
import type {DiaryForm} from './useDiaryForm';

const MIN_FIELD_WIDTH = 72;

interface ExerciseNumberFieldsProps extends Pick<
  DiaryForm,
  'control' | 'setFocus'
> {
  index: number;
  onFocus(): void;
}

const ExerciseNumberFields = ({
  control,
  setFocus,
  index,
  onFocus,
}: ExerciseNumberFieldsProps) => {
  const {fontScale} = useWindowDimensions();
  const fieldProps = {
    control,
    onFocus,
    // ExerciseNumberErrors shows the message.
    error: undefined,
    selectTextOnFocus: true,
    style: [styles.field, {minWidth: MIN_FIELD_WIDTH * fontScale}],
  };

  return (
    <View style={styles.row}>
      <FormTextField
        {...fieldProps}
        name={`exercises.${index}.sets`}
        label="Sets"
        aria-label={`Sets, exercise ${index + 1}`}
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`exercises.${index}.reps`)}
      />
      <FormTextField
        {...fieldProps}
        name={`exercises.${index}.reps`}
        label="Reps"
        aria-label={`Reps, exercise ${index + 1}`}
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`exercises.${index}.weightKg`)}
      />
      <FormTextField
        {...fieldProps}
        name={`exercises.${index}.weightKg`}
        label="kg"
        aria-label={`Weight in kg, exercise ${index + 1}`}
        accessibilityHint="Leave blank for body weight"
        placeholder="Body"
        inputMode="decimal"
        returnKeyType="done"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  field: {flex: 1},
});

export default ExerciseNumberFields;
