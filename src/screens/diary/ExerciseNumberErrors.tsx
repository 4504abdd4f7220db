import {useFormState} from 'react-hook-form';
import FieldError from '../../components/FieldError';
import type {DiaryControl} from './useDiaryForm';

interface ExerciseNumberErrorsProps {
  control: DiaryControl;
  index: number;
}

/** The number fields are too narrow to show their own errors. */
const ExerciseNumberErrors = ({control, index}: ExerciseNumberErrorsProps) => {
  const {errors} = useFormState({control, name: `exercises.${index}`});
  const lineErrors = errors.exercises?.[index];
  return (
    <>
      <FieldError message={lineErrors?.sets?.message} />
      <FieldError message={lineErrors?.reps?.message} />
      <FieldError message={lineErrors?.weightKg?.message} />
    </>
  );
};

export default ExerciseNumberErrors;
