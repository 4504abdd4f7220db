import {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import {MIN_VISIT_MINUTES} from '../../domain/rules';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectToday} from '../../store/device/deviceSlice';
import VisitFormSheet from '../visits/VisitFormSheet';

const FirstVisitInvitation = () => {
  const today = useAppSelector(selectToday);
  // The form keeps its date if midnight passes while it is open.
  const [formDate, setFormDate] = useState<string | null>(null);

  return (
    <>
      <EmptyState
        icon="fire"
        sideIcons={['calendar-check', 'chart-bar']}
        title="It starts with one visit"
        message={`Spend ${MIN_VISIT_MINUTES} minutes at the gym and your streak and weekly chart appear here.`}
        action={{
          label: 'Add today’s visit',
          icon: 'plus',
          onPress: () => setFormDate(today),
        }}
      />
      {formDate !== null && (
        <VisitFormSheet
          localDate={formDate}
          onClose={() => setFormDate(null)}
        />
      )}
    </>
  );
};

export default FirstVisitInvitation;
