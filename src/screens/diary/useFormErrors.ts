import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {EXERCISE_FIELDS} from '../../domain/diaryFormValues';
import type {DiaryForm} from './useDiaryForm';

/**
 * Returns the form's errors, and focuses the first invalid field after a submit has
 * rendered them. `shouldFocusError` runs earlier, when a collapsed line has no inputs.
 */
export function useFormErrors({
  control,
  getFieldState,
  getValues,
  setFocus,
}: DiaryForm) {
  const {errors, submitCount} = useFormState({control});

  useEffect(() => {
    const lineFieldNames = getValues('exercises').flatMap((_line, index) =>
      EXERCISE_FIELDS.map(field => `exercises.${index}.${field}` as const),
    );
    const invalidName = ['text' as const, ...lineFieldNames].find(
      name => getFieldState(name).invalid,
    );
    if (invalidName) {
      setFocus(invalidName);
    }
  }, [getFieldState, getValues, setFocus, submitCount]);

  return errors;
}
