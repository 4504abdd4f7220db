import {StyleSheet, View} from 'react-native';
import {radii, spacing, useAppTheme} from '../theme';

const STEPS = [1, 2, 3] as const;

/** The progress through onboarding: profile, gym, permissions. */
const StepIndicator = ({
  currentStep,
}: {
  currentStep: (typeof STEPS)[number];
}) => {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStep} of ${STEPS.length}`}
      style={styles.indicator}>
      {STEPS.map(step => (
        <View
          key={step}
          style={[
            styles.segment,
            {
              backgroundColor:
                step <= currentStep ? colors.primary : colors.track,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', gap: 6, marginVertical: spacing.sm},
  segment: {flex: 1, height: 6, borderRadius: radii.pill},
});

export default StepIndicator;
