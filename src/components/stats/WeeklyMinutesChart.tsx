import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart, type BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';
import {formatDateRange} from '../../domain/calendar';
import {formatCount, formatLocalDate} from '../../domain/format';
import type {PeriodTotals} from '../../domain/statistics';
import {useGrowth} from '../../hooks/useGrowth';
import {useAppTheme} from '../../theme';
import Touchable from '../Touchable';

const CHART_HEIGHT = 176;
const MIN_AXIS_MINUTES = 60;
const EMPTY_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
const UNSELECTED_BAR_OPACITY = 0.35;
const WEEKS_PER_LABEL = 3;
// chart-kit derives its left inset from the longest y label, so a fixed length fixes the insets.
const Y_LABEL_LENGTH = 4;
const PLOT_INSETS = {left: 45, right: 14};

interface WeeklyMinutesChartProps {
  /** Oldest first; the last is the current week. */
  weeks: PeriodTotals[];
  selectedWeek: PeriodTotals | undefined;
  onPressWeek(week: PeriodTotals): void;
}

const WeeklyMinutesChart = ({
  weeks,
  selectedWeek,
  onPressWeek,
}: WeeklyMinutesChartProps) => {
  const {colors, fonts} = useAppTheme();
  const growth = useGrowth();
  const [width, setWidth] = useState(0);
  const currentIndex = weeks.length - 1;

  // chart-kit's own label thinning counts from the left, and drops the current week.
  const formatWeekLabel = (firstDate: string, index: number) => {
    if (index === currentIndex) {
      return 'Now';
    }
    const hasLabel = (currentIndex - index) % WEEKS_PER_LABEL === 0;
    return hasLabel ? formatLocalDate(firstDate, 'd MMM') : '';
  };

  const renderBar = ({bar}: BarChartRenderBarProps) => {
    const height = Math.max(bar.height * growth, EMPTY_BAR_HEIGHT);
    const isDimmed = selectedWeek && selectedWeek !== weeks[bar.dataIndex];
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={bar.dataIndex === currentIndex ? colors.primary : colors.accent}
        opacity={isDimmed ? UNSELECTED_BAR_OPACITY : 1}
      />
    );
  };

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <BarChart
            data={weeks.map(({firstDate, minutes}) => ({firstDate, minutes}))}
            xKey="firstDate"
            yKey="minutes"
            width={width}
            height={CHART_HEIGHT}
            yDomain={{
              min: 0,
              max: Math.max(
                MIN_AXIS_MINUTES,
                ...weeks.map(week => week.minutes),
              ),
              nice: true,
            }}
            yTickCount={3}
            barWidthRatio={0.8}
            labelStrategy="show"
            formatXLabel={(value, index) =>
              formatWeekLabel(String(value), index)
            }
            formatYLabel={value => String(value).padStart(Y_LABEL_LENGTH)}
            renderBar={renderBar}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.outlineVariant,
              mutedText: colors.onSurfaceVariant,
              typography: {
                fontFamily: fonts.default.fontFamily,
                axisLabelSize: 12,
              },
            }}
          />
        )}
      </View>
      {/* Full-height buttons make empty weeks tappable and give screen readers each value. */}
      <View style={styles.columns}>
        {weeks.map(week => (
          <Touchable
            key={week.firstDate}
            aria-label={`${formatDateRange(week)}: ${formatCount(week.minutes, 'minute')}`}
            onPress={() => onPressWeek(week)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: {height: CHART_HEIGHT, pointerEvents: 'none'},
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    ...PLOT_INSETS,
    flexDirection: 'row',
  },
  column: {flex: 1},
});

export default WeeklyMinutesChart;
