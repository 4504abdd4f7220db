import {StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../theme';
import AppText from './AppText';
import Button, {type ButtonProps} from './Button';
import Card from './Card';
import Icon, {type IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  /** Drawn smaller, to the left and right of `icon`. */
  sideIcons?: [IconName, IconName];
  title: string;
  message: string;
  action?: ButtonProps;
}

const EmptyState = ({
  icon,
  sideIcons,
  title,
  message,
  action,
}: EmptyStateProps) => {
  const {colors} = useAppTheme();

  const renderSideIcon = (name: IconName) => (
    <View
      style={[
        styles.circle,
        styles.sideCircle,
        {backgroundColor: colors.surfaceVariant},
      ]}>
      <Icon name={name} size={26} color="accentText" />
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        {sideIcons && renderSideIcon(sideIcons[0])}
        <View
          style={[
            styles.circle,
            styles.mainCircle,
            {backgroundColor: colors.track, borderColor: colors.surface},
          ]}>
          <Icon name={icon} size={38} color="primary" />
        </View>
        {sideIcons && renderSideIcon(sideIcons[1])}
      </View>
      <AppText role="heading" variant="cardTitle" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
  },
  illustration: {flexDirection: 'row', alignItems: 'center'},
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainCircle: {
    width: 84,
    height: 84,
    borderWidth: 4,
    marginHorizontal: -10,
    zIndex: 1,
  },
  sideCircle: {width: 56, height: 56},
  action: {marginTop: spacing.sm},
});

export default EmptyState;
