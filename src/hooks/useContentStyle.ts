import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme';

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns a `contentContainerStyle` that keeps the last row clear of the tab bar or home bar. */
export function useContentStyle(): ViewStyle {
  const {bottom} = useSafeAreaInsets();
  const tabBarTop = useTabBarOffset() + sizes.tabBar;
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: (isTabScreen ? tabBarTop : bottom) + spacing.lg,
  };
}
