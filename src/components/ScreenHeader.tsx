import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const NAVIGATION_BUTTONS = {
  back: {icon: 'arrow-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
}

/** The fixed bar of a pushed screen. `children` are shown at the trailing edge. */
const ScreenHeader = ({
  title,
  onBack,
  navigationButton = 'back',
  children,
}: ScreenHeaderProps) => (
  <View style={styles.header}>
    {onBack && (
      <IconButton
        {...NAVIGATION_BUTTONS[navigationButton]}
        color="onSurface"
        onPress={onBack}
        style={styles.backButton}
      />
    )}
    <View style={styles.title}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  backButton: {marginLeft: -spacing.md},
  title: {flex: 1},
});

export default ScreenHeader;
