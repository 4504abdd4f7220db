import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../domain/format';
import {useIsCompact} from '../../hooks/useIsCompact';
import {radii, sizes, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

const TRACK_PADDING = 3;

interface SegmentedTabsProps<Key> {
  tabs: {key: Key; title: string; count: number; newCount?: number}[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

const SegmentedTabs = <Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>) => {
  const {colors} = useAppTheme();
  const isCompact = useIsCompact();

  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.track}]}>
      {tabs.map(({key, title, count, newCount = 0}) => {
        const isSelected = key === selectedKey;
        const label = `${title} ${formatNumber(count)}`;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={newCount > 0 ? `${label}, ${newCount} new` : label}
            onPress={() => onSelect(key)}
            style={[
              styles.tab,
              isSelected && {backgroundColor: colors.primary},
            ]}>
            <AppText
              variant={isCompact ? 'chip' : 'label'}
              color={isSelected ? 'onPrimary' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
            {newCount > 0 && (
              <View style={[styles.dot, {backgroundColor: colors.streak}]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control - TRACK_PADDING,
  },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
  },
});

export default SegmentedTabs;
