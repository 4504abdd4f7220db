import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import Card from '../Card';
import Skeleton from '../Skeleton';
import TileRow from '../TileRow';

const TILE_COUNT = 2;
const WEEK_ROW_COUNT = 5;
const BAR_HEIGHTS = [40, 64, 52, 84, 70, 96, 78, 110];

const StatsSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading your visits"
    style={styles.stack}>
    <TileRow>
      {Array.from({length: TILE_COUNT}, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton width={40} height={40} borderRadius={radii.control} />
          <Skeleton width="50%" height={14} />
        </Card>
      ))}
    </TileRow>
    <Card style={[styles.stack, styles.calendar]}>
      <Skeleton width="40%" height={18} />
      {Array.from({length: WEEK_ROW_COUNT}, (_, index) => (
        <Skeleton
          key={index}
          width="100%"
          height={36}
          borderRadius={radii.day}
        />
      ))}
    </Card>
    <Card style={styles.stack}>
      <Skeleton width="40%" height={18} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map(height => (
          <Skeleton key={height} width="9%" height={height} borderRadius={5} />
        ))}
      </View>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  calendar: {alignItems: 'center'},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});

export default StatsSkeleton;
