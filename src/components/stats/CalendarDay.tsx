import {StyleSheet, View} from 'react-native';
import {formatLocalDate} from '../../domain/format';
import {radii, useAppTheme, type ColorName} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export type DayState = 'visited' | 'empty' | 'future';

const STATE_APPEARANCES: Record<
  DayState,
  {background: ColorName; content: ColorName; description?: string}
> = {
  visited: {
    background: 'primary',
    content: 'onPrimary',
    description: 'visited',
  },
  empty: {
    background: 'surfaceVariant',
    content: 'onSurface',
    description: 'no visit',
  },
  future: {background: 'surface', content: 'onSurfaceVariant'},
};

interface CalendarDayProps {
  localDate: string;
  state: DayState;
  isToday: boolean;
  hasDiaryEntry: boolean;
  onPress(): void;
}

const CalendarDay = ({
  localDate,
  state,
  isToday,
  hasDiaryEntry,
  onPress,
}: CalendarDayProps) => {
  const {colors} = useAppTheme();
  const {background, content, description} = STATE_APPEARANCES[state];
  const label = [
    formatLocalDate(localDate),
    isToday && 'today',
    description,
    hasDiaryEntry && 'diary entry',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      disabled={state === 'future'}
      onPress={onPress}
      style={styles.cell}>
      {isToday && (
        <View style={[styles.outline, {borderColor: colors.streak}]} />
      )}
      <View style={[styles.square, {backgroundColor: colors[background]}]}>
        <AppText
          variant="label"
          color={content}
          maxFontSizeMultiplier={1.3}
          style={state === 'future' && styles.futureText}>
          {formatLocalDate(localDate, 'd')}
        </AppText>
        {hasDiaryEntry && (
          <View
            style={[styles.diaryMark, {backgroundColor: colors[content]}]}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {padding: 2.5},
  square: {
    height: 40,
    borderRadius: radii.day,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: radii.day + 3.5,
  },
  futureText: {fontWeight: '400'},
  diaryMark: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
  },
});

export default CalendarDay;
