import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';
import FieldFrame from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Fixed text before the input, such as "@". */
  prefix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

const TextField = ({
  label,
  error,
  isInvalid = Boolean(error),
  prefix,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => input.current?.focus();
  useImperativeHandle(ref, () => ({focus: focusInput}), []);

  return (
    <View style={[styles.field, style]}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
        <FieldFrame
          label={label}
          isActive={isFocused}
          isInvalid={isInvalid}
          trailing={trailing}>
          <View style={styles.inputRow}>
            {prefix !== undefined && (
              <AppText aria-hidden color="onSurfaceVariant">
                {prefix}
              </AppText>
            )}
            <AppTextInput
              aria-label={label}
              {...inputProps}
              ref={input}
              style={styles.input}
              onFocus={event => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={event => {
                setIsFocused(false);
                onBlur?.(event);
              }}
            />
          </View>
        </FieldFrame>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  inputRow: {flexDirection: 'row', alignItems: 'center'},
  input: {flex: 1, minWidth: 0},
});

export default TextField;
