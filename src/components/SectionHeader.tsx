import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** `screenTitle` heads a tab. */
  variant?: 'section' | 'screenTitle';
}

/** `children` are shown at the trailing edge. */
const SectionHeader = ({
  title,
  variant = 'section',
  children,
}: SectionHeaderProps) => (
  <View style={[styles.header, styles[variant]]}>
    <AppText role="heading" variant={variant}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  section: {minHeight: 28, marginTop: spacing.xs},
  screenTitle: {minHeight: 48},
});

export default SectionHeader;
