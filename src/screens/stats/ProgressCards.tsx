import {useAppSelector} from '../../hooks/useAppStore';
import {selectCountedVisits} from '../../store/stats/habitSelectors';
import CalendarCard from './CalendarCard';
import FirstVisitInvitation from './FirstVisitInvitation';
import StreakTiles from './StreakTiles';
import TimeStatisticsCard from './TimeStatisticsCard';
import WeeklyGoalCard from './WeeklyGoalCard';
import WeeklyMinutesCard from './WeeklyMinutesCard';

const ProgressCards = () => {
  const hasVisits = useAppSelector(
    state => selectCountedVisits(state).length > 0,
  );
  return (
    <>
      {hasVisits ? <StreakTiles /> : <FirstVisitInvitation />}
      <CalendarCard hasTotals={hasVisits} />
      {hasVisits && (
        <>
          <WeeklyMinutesCard />
          <WeeklyGoalCard />
          <TimeStatisticsCard />
        </>
      )}
    </>
  );
};

export default ProgressCards;
