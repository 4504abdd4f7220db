import {StyleSheet, View} from 'react-native';
import {formatDateRange} from '../../domain/calendar';
import {formatCount, formatMinutes} from '../../domain/format';
import type {PeriodTotals} from '../../domain/statistics';
import {radii, spacing, useAppTheme, type ColorName} from '../../theme';
import AppText from '../AppText';

interface ComparisonBarProps {
  period: PeriodTotals;
  /** The minutes that fill the bar. */
  maxMinutes: number;
  color: ColorName;
}

const ComparisonBar = ({period, maxMinutes, color}: ComparisonBarProps) => {
  const {colors} = useAppTheme();
  const label = `${formatDateRange(period)} · ${formatCount(period.visitCount, 'visit')}`;
  const value = formatMinutes(period.minutes);
  const percentage = maxMinutes === 0 ? 0 : (100 * period.minutes) / maxMinutes;

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <View style={styles.labels}>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="label">{value}</AppText>
      </View>
      <View style={[styles.bar, {backgroundColor: colors.surfaceVariant}]}>
        <View
          style={[
            styles.bar,
            {width: `${percentage}%`, backgroundColor: colors[color]},
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  bar: {height: 10, borderRadius: radii.pill},
});

export default ComparisonBar;
