import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, type ColorName} from '../theme';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = 'onSurfaceVariant',
  isDisabled,
  style,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, isDisabled && styles.disabled, style]}>
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.25},
});

export default IconButton;
