import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface MapControlsProps {
  isLocating: boolean;
  onLocate(): void;
}

/** The hint and the locate button, which float over the map. */
const MapControls = ({isLocating, onLocate}: MapControlsProps) => {
  const {colors, cardShadow} = useAppTheme();
  const surface = {backgroundColor: colors.surface, boxShadow: cardShadow};

  return (
    <>
      <View style={[styles.hint, surface]}>
        <AppText variant="chip" maxFontSizeMultiplier={1.3}>
          Tap your gym, or drag the pin
        </AppText>
      </View>
      <Touchable
        aria-label="Show where I am"
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={() => onLocate()}
        style={[styles.locateButton, surface]}>
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name="crosshairs-gps" size={24} color="accentText" />
        )}
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  locateButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.lg,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default MapControls;
