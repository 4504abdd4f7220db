import {StyleSheet, View} from 'react-native';
import Logo from '../components/Logo';
import {useAppTheme} from '../theme';

/** Continues the native launch screen while the stored state loads. */
const LaunchScreen = () => {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Gym Check Friend"
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <Logo size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default LaunchScreen;
