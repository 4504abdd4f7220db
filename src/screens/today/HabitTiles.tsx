import TileRow from '../../components/TileRow';
import HabitTile from '../../components/today/HabitTile';
import {formatCount} from '../../domain/format';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectStreaks,
  selectWeeklyGoalProgress,
} from '../../store/stats/habitSelectors';

const HabitTiles = () => {
  const navigation = useAppNavigation();
  const {currentStreakDays} = useAppSelector(selectStreaks);
  const {visitedDays, goalDays, weekStreak} = useAppSelector(
    selectWeeklyGoalProgress,
  );
  const openStats = () => navigation.navigate('MainTabs', {screen: 'Stats'});

  return (
    <TileRow>
      <HabitTile
        icon="fire"
        iconColor="streak"
        value={formatCount(currentStreakDays, 'day')}
        label="Current streak"
        onPress={openStats}
      />
      <HabitTile
        icon="target"
        value={`${visitedDays} of ${goalDays}`}
        label="Days this week"
        badge={weekStreak > 0 ? `${weekStreak}-week streak` : undefined}
        onPress={openStats}
      />
    </TileRow>
  );
};

export default HabitTiles;
