import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useAppTheme} from '../theme';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. */
const AppTextInput = ({style, ...inputProps}: AppTextInputProps) => {
  const {colors, dark} = useAppTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, {color: colors.onSurface}, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {minHeight: 22, padding: 0, fontSize: 16},
});

export default AppTextInput;
