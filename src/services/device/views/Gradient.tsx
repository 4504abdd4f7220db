import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../../views';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

// LinearGradient is a legacy component. As a sibling of `children`, it keeps
// their mounting and layout out of the New Architecture's interop layer.
const Gradient = ({colors, style, children}: GradientProps) => (
  <View style={[styles.container, style]}>
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

export default Gradient;

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
