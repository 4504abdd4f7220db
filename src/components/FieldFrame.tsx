import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../theme';
import AppText from './AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  isActive?: boolean;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

/** The outline and label that text fields and picker fields share. */
const FieldFrame = ({
  label,
  isActive,
  isInvalid,
  trailing,
  children,
}: FieldFrameProps) => {
  const {colors} = useAppTheme();
  const validColor = isActive ? colors.primary : colors.outline;

  return (
    <View
      style={[
        styles.frame,
        (isActive || isInvalid) && styles.emphasized,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.error : validColor,
        },
      ]}>
      <View style={styles.content}>
        <AppText
          aria-hidden
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}>
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  emphasized: {paddingHorizontal: 13, paddingVertical: 5, borderWidth: 2},
  content: {flex: 1},
});

export default FieldFrame;
