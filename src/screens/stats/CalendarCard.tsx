import {useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MonthGrid from '../../components/stats/MonthGrid';
import MonthPager from '../../components/stats/MonthPager';
import {addLocalMonths, getMonthRange} from '../../domain/calendar';
import {formatLocalDate} from '../../domain/format';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectFirstDayOfWeek,
  selectToday,
} from '../../store/device/deviceSlice';
import {selectDiaryDates} from '../../store/diary/diaryEntriesSlice';
import {selectCountedDates} from '../../store/stats/habitSelectors';
import {spacing} from '../../theme';
import MonthTotals from './MonthTotals';

const CalendarCard = ({hasTotals}: {hasTotals: boolean}) => {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const firstDayOfWeek = useAppSelector(selectFirstDayOfWeek);
  const countedDates = useAppSelector(selectCountedDates);
  const diaryDates = useAppSelector(selectDiaryDates);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthRange(addLocalMonths(today, monthOffset));
  const isCurrentMonth = monthOffset === 0;
  const formatMonth = (offset: number) =>
    formatLocalDate(addLocalMonths(today, offset), 'MMMM yyyy');

  function showMonth(offset: number) {
    setMonthOffset(offset);
    AccessibilityInfo.announceForAccessibility(formatMonth(offset));
  }

  return (
    <Card style={styles.card}>
      <MonthPager
        title={formatMonth(monthOffset)}
        hasNextMonth={!isCurrentMonth}
        onChangeMonth={step => showMonth(monthOffset + step)}>
        <MonthGrid
          month={month}
          today={today}
          firstDayOfWeek={firstDayOfWeek}
          countedDates={countedDates}
          diaryDates={diaryDates}
          onOpenDay={localDate => navigation.navigate('DayDetail', {localDate})}
        />
      </MonthPager>
      {hasTotals && (
        <MonthTotals
          monthStart={month.firstDate}
          isCurrentMonth={isCurrentMonth}
        />
      )}
      {!isCurrentMonth && (
        <Button
          label="Back to this month"
          icon="calendar-today"
          variant="tonal"
          size="small"
          onPress={() => showMonth(0)}
          style={styles.resetButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0},
  resetButton: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});

export default CalendarCard;
