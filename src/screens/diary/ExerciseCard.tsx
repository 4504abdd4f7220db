import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import {applySuggestion, EXERCISE_FIELDS} from '../../domain/diaryFormValues';
import type {ExerciseHistory} from '../../domain/exerciseHistory';
import type {Exercise} from '../../domain/types';
import {spacing} from '../../theme';
import ExerciseNameField from './ExerciseNameField';
import ExerciseNumberErrors from './ExerciseNumberErrors';
import ExerciseNumberFields from './ExerciseNumberFields';
import type {DiaryForm} from './useDiaryForm';
import type {ScrollIntoView} from './useScrollIntoView';

export interface ExerciseCardProps extends Pick<
  DiaryForm,
  'control' | 'getValues' | 'setFocus' | 'setValue'
> {
  index: number;
  history: ExerciseHistory;
  canCopy: boolean;
  scrollIntoView: ScrollIntoView;
  onCopy(index: number): void;
  onRemove(index: number): void;
}

const ExerciseCard = ({
  control,
  getValues,
  setFocus,
  setValue,
  index,
  history,
  canCopy,
  scrollIntoView,
  onCopy,
  onRemove,
}: ExerciseCardProps) => {
  const container = useRef<View>(null);
  const [isSuggesting, setIsSuggesting] = useState(false);

  function handleFocus(isNameFocused: boolean) {
    setIsSuggesting(isNameFocused);
    // The suggestions change the card's height in the next frame.
    requestAnimationFrame(() => scrollIntoView(container.current));
  }

  function selectSuggestion(exercise: Exercise) {
    const values = applySuggestion(getValues(`exercises.${index}`), exercise);
    for (const field of EXERCISE_FIELDS) {
      setValue(`exercises.${index}.${field}`, values[field], {
        shouldValidate: values[field] !== '',
      });
    }
    setIsSuggesting(false);
  }

  return (
    <View ref={container}>
      <Card style={styles.card}>
        <ExerciseNameField
          control={control}
          index={index}
          history={history}
          isSuggesting={isSuggesting}
          onFocus={() => handleFocus(true)}
          onSubmit={() => setFocus(`exercises.${index}.sets`)}
          onSelectSuggestion={selectSuggestion}
          trailing={
            <>
              <IconButton
                icon="plus-box-multiple-outline"
                label={`Copy exercise ${index + 1} to a new line`}
                isDisabled={!canCopy}
                onPress={() => onCopy(index)}
              />
              <IconButton
                icon="trash-can-outline"
                label={`Remove exercise ${index + 1}`}
                onPress={() => onRemove(index)}
              />
            </>
          }
        />
        <ExerciseNumberFields
          control={control}
          setFocus={setFocus}
          index={index}
          onFocus={() => handleFocus(false)}
        />
        <ExerciseNumberErrors control={control} index={index} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.xs},
});

export default ExerciseCard;
