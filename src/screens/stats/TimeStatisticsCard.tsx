import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ComparisonBar from '../../components/stats/ComparisonBar';
import FigureRow from '../../components/stats/FigureRow';
import {formatHours, formatMinutes, formatNumber} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectTimeStatistics} from '../../store/stats/statisticsSelectors';
import {spacing} from '../../theme';

function describeDifference(minutes: number): string {
  if (minutes === 0) {
    return 'Level with the same days last month';
  }
  return `${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'more' : 'less'} than the same days last month`;
}

const TimeStatisticsCard = () => {
  const {
    averageVisitMinutes,
    totalMinutes,
    visitCount,
    monthToDate,
    previousMonthToDate,
  } = useAppSelector(selectTimeStatistics);
  const maxMinutes = Math.max(monthToDate.minutes, previousMonthToDate.minutes);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        Time at the gym
      </AppText>
      <FigureRow
        figures={[
          {label: 'Average visit', value: `${averageVisitMinutes} min`},
          {label: 'All time', value: formatHours(totalMinutes)},
          {label: 'Total visits', value: formatNumber(visitCount)},
        ]}
      />
      <Divider />
      <View accessible>
        <AppText variant="rowTitle">This month so far</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {describeDifference(
            monthToDate.minutes - previousMonthToDate.minutes,
          )}
        </AppText>
      </View>
      <ComparisonBar
        period={monthToDate}
        maxMinutes={maxMinutes}
        color="primary"
      />
      <ComparisonBar
        period={previousMonthToDate}
        maxMinutes={maxMinutes}
        color="accent"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});

export default TimeStatisticsCard;
