import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, type ColorName} from '../theme';
import AppText from './AppText';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of every list row. */
const RowContent = ({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'onSurfaceVariant',
  leading,
  trailing,
}: RowContentProps) => (
  <View style={styles.row}>
    {leading}
    <View style={styles.text}>
      <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 10,
  },
  text: {flex: 1},
});

export default RowContent;
