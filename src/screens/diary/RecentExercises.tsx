import {useWatch} from 'react-hook-form';
import ExerciseChips from '../../components/diary/ExerciseChips';
import {
  findLastLines,
  listRecentExercises,
  type ExerciseHistory,
} from '../../domain/exerciseHistory';
import type {Exercise} from '../../domain/types';
import type {DiaryControl} from './useDiaryForm';

interface RecentExercisesProps {
  control: DiaryControl;
  history: ExerciseHistory;
  onSelect(exercise: Exercise): void;
}

/** Offers the earlier exercises that the form does not have yet. */
const RecentExercises = ({
  control,
  history,
  onSelect,
}: RecentExercisesProps) => {
  // Unknown names are left out, so typing one does not render the chips.
  const usedNames = useWatch({
    control,
    name: 'exercises',
    compute: lines =>
      lines.map(({name}) => name).filter(name => findLastLines(history, name)),
  });
  return (
    <ExerciseChips
      variant="recent"
      exercises={listRecentExercises(history, usedNames)}
      onSelect={onSelect}
    />
  );
};

export default RecentExercises;
