import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/ServicesContext';
import {useAppTheme} from '../theme';

/** The root of every screen: gradient, top and side insets, and keyboard avoidance. */
const ScreenContainer = ({children}: PropsWithChildren) => {
  const {Gradient} = useServices().views;
  const {colors} = useAppTheme();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <Gradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        {children}
      </KeyboardAvoidingView>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default ScreenContainer;
