import {useState} from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {getErrorMessage} from '../../domain/errorMessages';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {deleteAccount} from '../../store/session/sessionThunks';

const DeleteAccountSheet = ({onCancel}: {onCancel(): void}) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  const [confirmDeletion, isBusy] = useAsyncAction(
    async () => setIsUnconfirmed(!(await dispatch(deleteAccount()))),
    error => {
      onCancel();
      showSnackbar(`Your account wasn’t deleted. ${getErrorMessage(error)}`);
    },
  );
  const actions = {isBusy, onConfirm: confirmDeletion, onCancel};

  return isUnconfirmed ? (
    <ConfirmSheet
      key="unconfirmed"
      title="We couldn’t confirm the deletion"
      message="No answer came back. If it went through, this phone clears itself as soon as it reconnects. If you stay signed in, your account still exists."
      cancelLabel="Close"
      confirmLabel="Try again"
      {...actions}
    />
  ) : (
    <ConfirmSheet
      title="Delete your account?"
      message="This erases your profile, gyms, visits, diary and friend list, and can’t be undone. To keep a copy, export your data first."
      confirmLabel="Delete forever"
      {...actions}
    />
  );
};

export default DeleteAccountSheet;
