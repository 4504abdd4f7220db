import {memo, useRef} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import AppTextInput from '../../components/AppTextInput';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import {countCodePoints, getTextLengthError} from '../../domain/diaryForm';
import {formatNumber} from '../../domain/format';
import {MAX_DIARY_TEXT_LENGTH} from '../../domain/rules';
import {spacing} from '../../theme';
import type {DiaryControl} from './useDiaryForm';
import type {ScrollIntoView} from './useScrollIntoView';

interface DiaryTextFieldProps {
  control: DiaryControl;
  scrollIntoView: ScrollIntoView;
}

/** The input has no `maxLength`, which would cut pasted text without notice. */
const DiaryTextField = ({control, scrollIntoView}: DiaryTextFieldProps) => {
  const container = useRef<View>(null);
  const {field, fieldState} = useController({control, name: 'text'});
  const lengthError = getTextLengthError(field.value);
  const length = formatNumber(countCodePoints(field.value));
  const maxLength = formatNumber(MAX_DIARY_TEXT_LENGTH);

  return (
    <View ref={container}>
      <Card style={styles.card}>
        <AppTextInput
          ref={field.ref}
          aria-label="Diary text"
          placeholder="How did it go?"
          multiline
          textAlignVertical="top"
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => scrollIntoView(container.current)}
          style={styles.input}
        />
        <AppText
          variant="caption"
          color={lengthError ? 'error' : 'onSurfaceVariant'}
          align="right"
          style={styles.counter}>
          {`${length}/${maxLength}`}
        </AppText>
        <FieldError message={lengthError ?? fieldState.error?.message} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  input: {minHeight: 88, maxHeight: 220, lineHeight: 22},
  counter: {fontVariant: ['tabular-nums']},
});

export default memo(DiaryTextField);
