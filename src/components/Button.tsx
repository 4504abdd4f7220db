import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radii, sizes, spacing, useAppTheme, type ColorName} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

type Variant =
  'primary' | 'tonal' | 'surface' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  Variant,
  {background?: ColorName; content: ColorName}
> = {
  primary: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'surfaceVariant', content: 'primary'},
  surface: {background: 'surface', content: 'primary'},
  text: {content: 'primary'},
  danger: {background: 'error', content: 'onError'},
  dangerText: {content: 'error'},
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous without its row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const {colors, cardShadow} = useAppTheme();
  const {background, content} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && {backgroundColor: colors[background]},
        variant === 'surface' && {boxShadow: cardShadow},
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={size === 'large' ? 'button' : 'label'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: {minHeight: 52, paddingHorizontal: 20},
  small: {minHeight: sizes.touchTarget, paddingHorizontal: 14},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});

export default Button;
