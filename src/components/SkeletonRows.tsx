import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

const SkeletonRows = ({label}: {label: string}) => (
  <View accessible role="progressbar" aria-label={label}>
    <RowGroup>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={42} height={42} />
          <View style={styles.text}>
            <Skeleton width={width} height={14} />
            <Skeleton width="30%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
  },
  text: {flex: 1, gap: spacing.sm},
});

export default SkeletonRows;
