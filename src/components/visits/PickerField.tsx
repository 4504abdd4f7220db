import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import Icon, {type IconName} from '../Icon';
import Touchable from '../Touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  icon?: IconName;
  isOpen: boolean;
  isInvalid?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker in place of the keyboard. */
const PickerField = ({
  label,
  value,
  icon,
  isOpen,
  isInvalid,
  onPress,
  style,
}: PickerFieldProps) => (
  <Touchable
    aria-label={`${label}: ${value}`}
    aria-expanded={isOpen}
    onPress={onPress}
    style={style}>
    <FieldFrame
      label={label}
      isActive={isOpen}
      isInvalid={isInvalid}
      trailing={icon && <Icon name={icon} />}>
      <AppText style={styles.value}>{value}</AppText>
    </FieldFrame>
  </Touchable>
);

const styles = StyleSheet.create({
  value: {fontSize: 16},
});

export default PickerField;
