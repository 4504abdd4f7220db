import {StyleSheet, View} from 'react-native';
import {MAX_RADIUS_M, MIN_RADIUS_M} from '../../domain/rules';
import {spacing} from '../../theme';
import AppText from '../AppText';
import RowContent from '../RowContent';
import StatusChip from '../StatusChip';
import RadiusSlider, {type RadiusSliderProps} from './RadiusSlider';

const RadiusField = ({label, radiusM, onChange}: RadiusSliderProps) => (
  <View>
    <RowContent
      title={label}
      subtitle="Cover the building, but not your home or work."
      trailing={
        <View style={styles.value}>
          <StatusChip label={`${radiusM} m`} />
        </View>
      }
    />
    <View style={styles.slider}>
      <RadiusSlider label={label} radiusM={radiusM} onChange={onChange} />
    </View>
    <View aria-hidden style={styles.limits}>
      {[MIN_RADIUS_M, MAX_RADIUS_M].map(limitM => (
        <AppText key={limitM} variant="caption" color="onSurfaceVariant">
          {limitM} m
        </AppText>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Fits three digits, so the text beside it does not wrap differently during a drag.
  value: {minWidth: 60, alignItems: 'flex-end'},
  slider: {marginVertical: -spacing.sm},
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});

export default RadiusField;
