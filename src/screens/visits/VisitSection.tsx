import {useState} from 'react';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';
import RowContent from '../../components/RowContent';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectToday} from '../../store/device/deviceSlice';
import {selectVisitsOnDate} from '../../store/stats/statisticsSelectors';
import {selectHasLoadedHistory} from '../../store/sync/syncSlice';
import type {RootState} from '../../store/types';
import VisitFormSheet from './VisitFormSheet';
import VisitListItem from './VisitListItem';

function selectEmptyTitle(state: RootState, localDate: string): string {
  if (!selectHasLoadedHistory(state)) {
    return 'Earlier visits haven’t loaded yet';
  }
  return localDate === selectToday(state) ? 'No visit yet today' : 'A rest day';
}

const VisitSection = ({localDate}: {localDate: string}) => {
  const visits = useAppSelector(state => selectVisitsOnDate(state, localDate));
  const emptyTitle = useAppSelector(state =>
    selectEmptyTitle(state, localDate),
  );
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SectionHeader title="Visits">
        <Button
          label="Add visit"
          icon="plus"
          variant="text"
          size="small"
          onPress={() => setIsAdding(true)}
        />
      </SectionHeader>
      <RowGroup>
        {visits.map(visit => (
          <VisitListItem key={visit.id} visit={visit} />
        ))}
        {visits.length === 0 && (
          <RowContent
            leading={<IconBadge name="calendar-blank-outline" />}
            title={emptyTitle}
            subtitle="If we missed a visit, you can add it."
          />
        )}
      </RowGroup>
      {isAdding && (
        <VisitFormSheet
          localDate={localDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

export default VisitSection;
