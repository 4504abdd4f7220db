import StatTile from '../../components/StatTile';
import TileRow from '../../components/TileRow';
import {formatCount} from '../../domain/format';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectStreaks} from '../../store/stats/habitSelectors';

const StreakTiles = () => {
  const {currentStreakDays, longestStreakDays} = useAppSelector(selectStreaks);
  return (
    <TileRow>
      <StatTile
        icon="fire"
        iconColor="streak"
        value={formatCount(currentStreakDays, 'day')}
        label="Current streak"
      />
      <StatTile
        icon="trophy"
        iconColor="trophy"
        value={formatCount(longestStreakDays, 'day')}
        label="Longest streak"
      />
    </TileRow>
  );
};

export default StreakTiles;
