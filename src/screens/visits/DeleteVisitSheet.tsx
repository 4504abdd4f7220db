import ConfirmSheet from '../../components/ConfirmSheet';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {formatLocalDate, formatVisitTimes} from '../../domain/format';
import type {Visit} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectUses24HourClock} from '../../store/device/deviceSlice';
import {deleteVisit} from '../../store/visits/visitThunks';

interface DeleteVisitSheetProps {
  visit: Visit;
  onClose(): void;
}

const DeleteVisitSheet = ({visit, onClose}: DeleteVisitSheetProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [confirmDeletion] = useAsyncAction(async () => {
    onClose();
    await dispatch(deleteVisit(visit.id));
    showSnackbar('Visit deleted');
  });

  return (
    <ConfirmSheet
      title="Delete this visit?"
      message={`${formatLocalDate(visit.localDate)}, ${formatVisitTimes(visit, uses24HourClock)}. This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};

export default DeleteVisitSheet;
