import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import {spacing, type ColorName} from '../theme';
import AppText from './AppText';
import Card from './Card';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';

interface StatTileProps {
  icon: IconName;
  iconColor?: ColorName;
  value: string;
  label: string;
}

/** Half of a `TileRow`. */
const StatTile = ({icon, iconColor, value, label}: StatTileProps) => {
  const isCompact = useIsCompact();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, !isCompact && styles.wideTile]}>
      <IconBadge name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="section">{value}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  wideTile: {flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flexShrink: 1},
});

export default StatTile;
