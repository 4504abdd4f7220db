import StatTile from '../../components/StatTile';
import TileRow from '../../components/TileRow';
import {formatMinutes} from '../../domain/format';
import {getVisitMinutes, isCountedVisit} from '../../domain/statistics';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectNowMs} from '../../store/device/deviceSlice';
import {selectVisitsOnDate} from '../../store/stats/statisticsSelectors';

const DayTotalTiles = ({localDate}: {localDate: string}) => {
  const now = new Date(useAppSelector(selectNowMs));
  const visits = useAppSelector(state => selectVisitsOnDate(state, localDate));
  const countedVisits = visits.filter(
    visit => !visit.refusal && isCountedVisit(visit, now),
  );
  if (countedVisits.length === 0) {
    return null;
  }
  const minutes = countedVisits.reduce(
    (total, visit) => total + getVisitMinutes(visit, now),
    0,
  );

  return (
    <TileRow>
      <StatTile
        icon="timer-outline"
        value={formatMinutes(minutes)}
        label="At the gym"
      />
      <StatTile
        icon="map-marker-check"
        value={String(countedVisits.length)}
        label={countedVisits.length === 1 ? 'Visit' : 'Visits'}
      />
    </TileRow>
  );
};

export default DayTotalTiles;
