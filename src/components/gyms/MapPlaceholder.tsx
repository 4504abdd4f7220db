import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Button, {type ButtonProps} from '../Button';
import Icon, {type IconName} from '../Icon';

interface MapPlaceholderProps {
  /** Without one, a spinner is shown. */
  icon?: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills the map's area and says why there is no map. */
const MapPlaceholder = ({
  icon,
  title,
  message,
  action,
}: MapPlaceholderProps) => {
  const {colors} = useAppTheme();
  const isCompact = useIsCompact();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {!(isCompact && action) && (
        <View
          style={[
            styles.circle,
            {backgroundColor: colors.track, borderColor: colors.accent},
          ]}>
          {icon ? (
            <Icon name={icon} size={38} color="primary" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
      )}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button size="small" {...action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.md,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  text: {gap: spacing.xs},
});

export default MapPlaceholder;
