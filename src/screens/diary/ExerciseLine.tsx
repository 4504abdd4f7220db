import {memo, useState} from 'react';
import CollapsedExercise from '../../components/diary/CollapsedExercise';
import ExerciseCard, {type ExerciseCardProps} from './ExerciseCard';

/** Every prop is stable, so a render of the list skips the unchanged lines. */
interface ExerciseLineProps extends ExerciseCardProps {
  canCollapse: boolean;
  isInvalid: boolean;
}

/** A line that was tapped or found invalid stays expanded. */
const ExerciseLine = ({
  canCollapse,
  isInvalid,
  ...cardProps
}: ExerciseLineProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isInvalid && !isExpanded) {
    setIsExpanded(true);
  }
  return canCollapse && !isExpanded ? (
    <CollapsedExercise
      line={cardProps.getValues(`exercises.${cardProps.index}`)}
      onExpand={() => setIsExpanded(true)}
    />
  ) : (
    <ExerciseCard {...cardProps} />
  );
};

export default memo(ExerciseLine);
