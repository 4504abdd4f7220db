import StatTile from '../../components/StatTile';
import TileRow from '../../components/TileRow';
import {formatCount} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectStreaks,
  selectWeeklyGoalProgress,
} from '../../store/stats/habitSelectors';

const HabitTiles = () => {
  const {currentStreakDays} = useAppSelector(selectStreaks);
  const {visitedDays, goalDays} = useAppSelector(selectWeeklyGoalProgress);

  return (
    <TileRow>
      <StatTile
        icon="fire"
        iconColor="streak"
        value={formatCount(currentStreakDays, 'day')}
        label="Current streak"
      />
      <StatTile
        icon="target"
        value={`${visitedDays} of ${goalDays}`}
        label="Days this week"
      />
    </TileRow>
  );
};

export default HabitTiles;
