import {StyleSheet, View} from 'react-native';
import {radii, useAppTheme, type ColorName} from '../theme';
import Icon, {type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
  color?: ColorName;
}

const IconBadge = ({name, color = 'accentText'}: IconBadgeProps) => {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name={name} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconBadge;
