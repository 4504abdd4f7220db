import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import Icon, {type IconName} from '../components/Icon';
import Touchable from '../components/Touchable';
import {useTabBarOffset} from '../hooks/useContentStyle';
import {radii, sizes, spacing, useAppTheme} from '../theme';
import TabBarScrim from './TabBarScrim';
import type {MainTabParamList} from './types';

const TAB_ICONS: Record<keyof MainTabParamList, IconName> = {
  Today: 'home',
  Friends: 'account-multiple',
  Stats: 'calendar-month',
  Settings: 'cog',
};

const FloatingTabBar = ({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) => {
  const {colors, cardShadow} = useAppTheme();
  const bottom = useTabBarOffset();

  return (
    <>
      <TabBarScrim height={bottom + sizes.tabBar} />
      <View
        role="tablist"
        style={[
          styles.bar,
          {bottom, backgroundColor: colors.tabBar, boxShadow: cardShadow},
        ]}>
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          const badge = descriptors[key]?.options.tabBarBadge;

          const selectTab = () => {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };

          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              aria-label={badge ? `${name}, ${badge} new` : name}
              onPress={selectTab}
              style={styles.tab}>
              <View
                collapsable={false}
                style={[
                  styles.indicator,
                  isSelected && {backgroundColor: colors.tabIndicator},
                ]}>
                <Icon
                  name={TAB_ICONS[name as keyof MainTabParamList]}
                  color={isSelected ? 'tabBar' : 'onTabBar'}
                />
                {badge !== undefined && (
                  <View
                    style={[
                      styles.badge,
                      {
                        backgroundColor: colors.badge,
                        borderColor: colors.tabBar,
                      },
                    ]}>
                    <AppText
                      variant="chip"
                      color="onBadge"
                      allowFontScaling={false}
                      style={styles.badgeText}>
                      {badge}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant={isSelected ? 'chip' : 'rowTitle'}
                color={isSelected ? 'tabIndicator' : 'onTabBar'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.card,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1},
  indicator: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {fontSize: 12, lineHeight: 16},
  badge: {
    position: 'absolute',
    top: -3,
    right: -8,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    alignItems: 'center',
  },
  badgeText: {fontSize: 11, lineHeight: 16},
});

export default FloatingTabBar;
