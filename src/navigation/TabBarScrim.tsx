import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useAppTheme} from '../theme';

/** Fades out the content that scrolls beside and below the floating tab bar. */
const TabBarScrim = ({height}: {height: number}) => {
  const {colors} = useAppTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.gradientEnd} stopOpacity={0} />
            <Stop offset="0.65" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {position: 'absolute', right: 0, bottom: 0, left: 0},
});

export default TabBarScrim;
