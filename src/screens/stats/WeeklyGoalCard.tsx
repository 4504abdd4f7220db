import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import Touchable from '../../components/Touchable';
import {formatCount} from '../../domain/format';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectWeeklyGoalProgress} from '../../store/stats/habitSelectors';
import {spacing} from '../../theme';

function describeWeekStreak(weekStreak: number): string {
  if (weekStreak === 0) {
    return 'Reach it to start a week streak.';
  }
  const length =
    weekStreak === 1 ? '1 week so far' : `${weekStreak} weeks in a row`;
  return `${length}. Rest days don’t break it.`;
}

const WeeklyGoalCard = () => {
  const navigation = useAppNavigation();
  const {visitedDays, goalDays, isReached, weekStreak} = useAppSelector(
    selectWeeklyGoalProgress,
  );
  const title = isReached
    ? 'Weekly goal reached'
    : `${formatCount(goalDays - visitedDays, 'day')} to your weekly goal`;
  const caption = describeWeekStreak(weekStreak);

  return (
    <Touchable
      aria-label={`${title}, ${visitedDays} of ${goalDays}. ${caption}`}
      accessibilityHint="Changes your weekly goal"
      onPress={() => navigation.navigate('WeeklyGoal')}>
      <Card style={styles.card}>
        <ProgressRing size={56} progress={visitedDays / goalDays}>
          <AppText variant="button" maxFontSizeMultiplier={1.2}>
            {visitedDays}/{goalDays}
          </AppText>
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  chevron: {marginLeft: -spacing.md, marginRight: -spacing.sm},
});

export default WeeklyGoalCard;
