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
        <ProgressRing size={60} progress={visitedDays / goalDays}>
          <AppText variant="button" maxFontSizeMultiplier={1.2}>
            {visitedDays}/{goalDays}
          </AppText>
        </ProgressRing>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="section" style={styles.text}>
              {title}
            </AppText>
            <Icon name="chevron-right" color="onSurfaceVariant" />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});

export default WeeklyGoalCard;
