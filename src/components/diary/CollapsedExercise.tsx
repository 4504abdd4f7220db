import {StyleSheet} from 'react-native';
import {formatExerciseValues} from '../../domain/diaryFormat';
import type {ExerciseFormValues} from '../../domain/diaryFormValues';
import Card from '../Card';
import Icon from '../Icon';
import RowContent from '../RowContent';
import Touchable from '../Touchable';

interface CollapsedExerciseProps {
  line: ExerciseFormValues;
  onExpand(): void;
}

const CollapsedExercise = ({line, onExpand}: CollapsedExerciseProps) => (
  <Touchable aria-expanded={false} onPress={() => onExpand()}>
    <Card style={styles.card}>
      <RowContent
        title={line.name || 'Unnamed exercise'}
        subtitle={
          line.sets && line.reps
            ? formatExerciseValues(line)
            : 'Not filled in yet'
        }
        trailing={<Icon name="chevron-down" color="onSurfaceVariant" />}
      />
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
});

export default CollapsedExercise;
