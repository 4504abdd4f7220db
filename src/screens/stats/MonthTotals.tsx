import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import FigureRow from '../../components/stats/FigureRow';
import {formatLocalDate, formatNumber} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectMonthTotals} from '../../store/stats/statisticsSelectors';
import {spacing} from '../../theme';

interface MonthTotalsProps {
  monthStart: string;
  isCurrentMonth: boolean;
}

const MonthTotals = ({monthStart, isCurrentMonth}: MonthTotalsProps) => {
  const {visitCount, minutes} = useAppSelector(state =>
    selectMonthTotals(state, monthStart),
  );
  const period = isCurrentMonth
    ? 'this month'
    : `in ${formatLocalDate(monthStart, 'MMMM')}`;

  return (
    <View style={styles.totals}>
      <Divider />
      <FigureRow
        figures={[
          {
            label: `${visitCount === 1 ? 'Visit' : 'Visits'} ${period}`,
            value: formatNumber(visitCount),
          },
          {label: `Total ${period}`, value: `${formatNumber(minutes)} min`},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  totals: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
});

export default MonthTotals;
