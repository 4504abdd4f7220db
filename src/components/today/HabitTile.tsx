import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import StatTile from '../StatTile';
import Touchable from '../Touchable';

interface HabitTileProps extends ComponentProps<typeof StatTile> {
  /** Shown across the top edge, where it takes no room from the tile. */
  badge?: string;
  onPress(): void;
}

const HabitTile = ({badge, onPress, ...tileProps}: HabitTileProps) => {
  const {colors} = useAppTheme();
  const summary = `${tileProps.label}: ${tileProps.value}`;

  return (
    <Touchable
      aria-label={badge ? `${summary}, ${badge}` : summary}
      onPress={onPress}
      style={styles.button}>
      <View aria-hidden style={styles.tile}>
        <StatTile {...tileProps} />
      </View>
      {badge !== undefined && (
        <View style={[styles.badge, {backgroundColor: colors.badge}]}>
          <AppText
            variant="chip"
            color="onBadge"
            maxFontSizeMultiplier={1.2}
            style={styles.badgeText}>
            {badge}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1},
  tile: {flexGrow: 1, flexDirection: 'row'},
  badge: {
    position: 'absolute',
    top: -7,
    right: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  badgeText: {fontSize: 11},
});

export default HabitTile;
