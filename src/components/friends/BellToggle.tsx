import {StyleSheet} from 'react-native';
import {radii, sizes, useAppTheme} from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface BellToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled: boolean;
}

const BellToggle = ({label, value, onChange, isDisabled}: BellToggleProps) => {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[
        styles.toggle,
        value && {backgroundColor: colors.surfaceVariant},
        isDisabled && styles.disabled,
      ]}>
      <Icon
        name={value ? 'bell-ring' : 'bell-off-outline'}
        color={value ? 'primary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: {opacity: 0.35},
});

export default BellToggle;
