import {StyleSheet, View} from 'react-native';
import {
  isInRange,
  listCalendarWeeks,
  type DateRange,
} from '../../domain/calendar';
import {formatLocalDate} from '../../domain/format';
import type {Weekday} from '../../domain/types';
import AppText from '../AppText';
import CalendarDay, {type DayState} from './CalendarDay';

interface MonthGridProps {
  month: DateRange;
  today: string;
  firstDayOfWeek: Weekday;
  countedDates: ReadonlySet<string>;
  diaryDates: ReadonlySet<string>;
  onOpenDay(localDate: string): void;
}

const MonthGrid = ({
  month,
  today,
  firstDayOfWeek,
  countedDates,
  diaryDates,
  onOpenDay,
}: MonthGridProps) => {
  const weeks = listCalendarWeeks(month, firstDayOfWeek);

  // After travel westwards, a visited date can be later than `today`.
  const getDayState = (localDate: string): DayState => {
    if (countedDates.has(localDate)) {
      return 'visited';
    }
    return localDate > today ? 'future' : 'empty';
  };

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map(localDate => (
          <AppText
            key={localDate}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}>
            {formatLocalDate(localDate, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(localDate => (
            <View key={localDate} style={styles.column}>
              {isInRange(localDate, month) && (
                <CalendarDay
                  localDate={localDate}
                  state={getDayState(localDate)}
                  isToday={localDate === today}
                  hasDiaryEntry={diaryDates.has(localDate)}
                  onPress={() => onOpenDay(localDate)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  weekdays: {marginBottom: 3},
  column: {flex: 1},
});

export default MonthGrid;
