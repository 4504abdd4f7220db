import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {formatCount} from '../../domain/format';
import {MAX_WEEKLY_GOAL_DAYS, MIN_WEEKLY_GOAL_DAYS} from '../../domain/rules';
import {useIsCompact} from '../../hooks/useIsCompact';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import ProgressRing from '../ProgressRing';

interface WeeklyGoalStepperProps {
  goalDays: number;
  onChange(goalDays: number): void;
}

function formatGoal(goalDays: number): string {
  return `${formatCount(goalDays, 'day')} a week`;
}

const WeeklyGoalStepper = ({goalDays, onChange}: WeeklyGoalStepperProps) => {
  const {colors} = useAppTheme();
  const isCompact = useIsCompact();
  const buttonStyle = [styles.button, {backgroundColor: colors.surfaceVariant}];

  function changeGoal(newGoalDays: number) {
    onChange(newGoalDays);
    AccessibilityInfo.announceForAccessibility(formatGoal(newGoalDays));
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="minus"
        label="Fewer days"
        color="primary"
        isDisabled={goalDays <= MIN_WEEKLY_GOAL_DAYS}
        onPress={() => changeGoal(goalDays - 1)}
        style={buttonStyle}
      />
      <ProgressRing
        size={isCompact ? 136 : 176}
        progress={goalDays / MAX_WEEKLY_GOAL_DAYS}>
        <View accessible role="group" aria-label={formatGoal(goalDays)}>
          <AppText
            variant="screenTitle"
            align="center"
            allowFontScaling={false}
            style={styles.count}>
            {goalDays}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.15}>
            {goalDays === 1 ? 'day a week' : 'days a week'}
          </AppText>
        </View>
      </ProgressRing>
      <IconButton
        icon="plus"
        label="More days"
        color="primary"
        isDisabled={goalDays >= MAX_WEEKLY_GOAL_DAYS}
        onPress={() => changeGoal(goalDays + 1)}
        style={buttonStyle}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xl,
  },
  button: {width: 52, height: 52, borderRadius: radii.pill},
  count: {fontSize: 48, lineHeight: 52},
});

export default WeeklyGoalStepper;
