import {useState} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import ActionRow from '../../components/ActionRow';
import BottomSheet from '../../components/BottomSheet';
import VisitRow from '../../components/visits/VisitRow';
import {formatVisitTimes} from '../../domain/format';
import {getVisitMinutes} from '../../domain/statistics';
import type {LocalVisit} from '../../domain/types';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectNowMs,
  selectUses24HourClock,
} from '../../store/device/deviceSlice';
import {selectGymById} from '../../store/gyms/gymsSlice';
import {selectPendingRecordIds} from '../../store/sync/pendingOpsSlice';
import DeleteVisitSheet from './DeleteVisitSheet';
import VisitFormSheet from './VisitFormSheet';

/** A visit's row, with the sheets that edit and delete it. */
const VisitListItem = ({visit}: {visit: LocalVisit}) => {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const gym = useAppSelector(state => selectGymById(state, visit.gymId));
  const isPending = useAppSelector(state =>
    selectPendingRecordIds(state).has(visit.id),
  );
  const minutes = useAppSelector(state =>
    getVisitMinutes(visit, new Date(selectNowMs(state))),
  );
  const [sheet, setSheet] = useState<'options' | 'edit' | 'delete' | null>(
    null,
  );
  const closeSheet = () => setSheet(null);

  return (
    <>
      <VisitRow
        visit={visit}
        minutes={minutes}
        gymName={gym?.name}
        isPending={isPending}
        uses24HourClock={uses24HourClock}
        onEdit={() => setSheet('edit')}
        onOpenOptions={() => setSheet('options')}
      />
      {sheet === 'options' && (
        <BottomSheet
          title={formatVisitTimes(visit, uses24HourClock)}
          onDismiss={closeSheet}>
          <View>
            <ActionRow
              icon="pencil"
              title="Edit visit"
              onPress={() => setSheet('edit')}
            />
            <Divider />
            <ActionRow
              icon="trash-can-outline"
              title="Delete visit"
              isDestructive
              onPress={() => setSheet('delete')}
            />
          </View>
        </BottomSheet>
      )}
      {sheet === 'edit' && (
        <VisitFormSheet
          localDate={visit.localDate}
          visit={visit}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <DeleteVisitSheet visit={visit} onClose={closeSheet} />
      )}
    </>
  );
};

export default VisitListItem;
