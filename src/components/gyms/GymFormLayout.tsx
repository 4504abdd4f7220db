import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {radii, spacing, useAppTheme} from '../../theme';

interface GymFormLayoutProps extends PropsWithChildren {
  map: ReactNode;
  footer: ReactNode;
}

/** A map above a panel of fields. The keyboard takes its space from the map first. */
const GymFormLayout = ({map, footer, children}: GymFormLayoutProps) => {
  const {colors, cardShadow} = useAppTheme();
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      <View style={[styles.mapClip, !isKeyboardVisible && styles.map]}>
        <View style={styles.map}>{map}</View>
      </View>
      <View
        style={[
          styles.panel,
          {
            paddingBottom: (isKeyboardVisible ? 0 : bottom) + spacing.md,
            backgroundColor: colors.surface,
            boxShadow: cardShadow,
          },
        ]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  mapClip: {
    flex: 1,
    // The panel overlaps this much, and must not reach the header.
    minHeight: radii.sheet,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  map: {flex: 1, minHeight: 200},
  panel: {
    flexShrink: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fields: {paddingHorizontal: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

export default GymFormLayout;
