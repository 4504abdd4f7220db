import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {formatExerciseValues} from '../../domain/diaryFormat';
import type {DiaryEntry} from '../../domain/types';
import {spacing} from '../../theme';
import AppText from '../AppText';

const DiaryEntryContent = ({entry: {text, exercises}}: {entry: DiaryEntry}) => (
  <View>
    {text !== '' && (
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    )}
    {exercises.map((exercise, index) => (
      <Fragment key={index}>
        {(text !== '' || index > 0) && <Divider />}
        <View accessible style={styles.line}>
          <AppText variant="rowTitle" style={styles.name}>
            {exercise.name}
          </AppText>
          <AppText color="onSurfaceVariant">
            {formatExerciseValues(exercise)}
          </AppText>
        </View>
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  text: {paddingVertical: spacing.md},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  name: {flexShrink: 1},
});

export default DiaryEntryContent;
