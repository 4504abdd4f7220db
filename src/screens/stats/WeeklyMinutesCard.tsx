import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import WeeklyMinutesChart from '../../components/stats/WeeklyMinutesChart';
import StatusChip from '../../components/StatusChip';
import {formatDateRange} from '../../domain/calendar';
import {formatCount, formatNumber} from '../../domain/format';
import type {PeriodTotals, WeeklyMinutes} from '../../domain/statistics';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectWeeklyMinutes} from '../../store/stats/statisticsSelectors';
import {spacing} from '../../theme';

function describeWeek(week: PeriodTotals) {
  return {
    value: `${formatNumber(week.minutes)} min`,
    caption: `${formatDateRange(week)} · ${formatCount(week.visitCount, 'visit')}`,
  };
}

function describeAllWeeks({
  weeks,
  averageMinutes,
  averagedWeekCount,
}: WeeklyMinutes) {
  return {
    value: `${formatNumber(weeks.at(-1)?.minutes ?? 0)} this week`,
    caption:
      averagedWeekCount > 1
        ? `Last ${averagedWeekCount} weeks · average ${formatNumber(averageMinutes)} min`
        : 'Your first week is under way',
  };
}

const WeeklyMinutesCard = () => {
  const weeklyMinutes = useAppSelector(selectWeeklyMinutes);
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(
    null,
  );
  const selectedWeek = weeklyMinutes.weeks.find(
    week => week.firstDate === selectedWeekStart,
  );
  const {value, caption} = selectedWeek
    ? describeWeek(selectedWeek)
    : describeAllWeeks(weeklyMinutes);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionHeader title="Weekly minutes">
          <StatusChip label={value} />
        </SectionHeader>
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
      <WeeklyMinutesChart
        weeks={weeklyMinutes.weeks}
        selectedWeek={selectedWeek}
        onPressWeek={week =>
          setSelectedWeekStart(week === selectedWeek ? null : week.firstDate)
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 10},
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});

export default WeeklyMinutesCard;
