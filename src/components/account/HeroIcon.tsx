import {StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../../theme';
import Icon, {type IconName} from '../Icon';

const HeroIcon = ({name, size = 96}: {name: IconName; size?: number}) => {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors.track},
      ]}>
      <Icon name={name} size={size * 0.54} color="primary" />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.lg,
    borderRadius: radii.pill,
  },
});

export default HeroIcon;
