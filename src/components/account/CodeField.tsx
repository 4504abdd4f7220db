import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIGN_IN_CODE_LENGTH} from '../../domain/rules';
import {parseCodeInput} from '../../domain/signInForm';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';

interface CodeFieldProps {
  code: string;
  onChange(code: string): void;
  isInvalid: boolean;
}

/** One input covers the digit boxes, so paste, autofill and screen readers see one field. */
const CodeField = ({code, onChange, isInvalid}: CodeFieldProps) => {
  const {colors} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function renderDigit(index: number) {
    const isActive = isFocused && index === code.length;
    const validColor = isActive ? colors.primary : colors.outline;
    return (
      <View
        key={index}
        style={[
          styles.digit,
          (isActive || isInvalid) && styles.emphasizedDigit,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : validColor,
          },
        ]}>
        <AppText variant="screenTitle" maxFontSizeMultiplier={1.3}>
          {code[index]}
        </AppText>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.digits}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) =>
          renderDigit(index),
        )}
      </View>
      {/* `maxLength` would cut off a pasted code that contains spaces. */}
      <AppTextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={input => onChange(parseCodeInput(input, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  digits: {flexDirection: 'row', gap: spacing.sm},
  digit: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  emphasizedDigit: {borderWidth: 2},
  // iOS sends no touch to a view with opacity below 0.01. Tiny text keeps the caret at the end.
  input: {opacity: 0.02, fontSize: 1},
});

export default CodeField;
