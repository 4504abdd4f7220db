import Button from '../../components/Button';
import PersonRow from '../../components/friends/PersonRow';
import {useSnackbar} from '../../contexts/SnackbarContext';
import type {Profile} from '../../domain/types';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {unblockUser} from '../../store/friends/followThunks';

interface BlockedPersonRowProps {
  profile: Profile;
  onUnblocked(userId: string): void;
}

const BlockedPersonRow = ({
  profile: {id, ...names},
  onUnblocked,
}: BlockedPersonRowProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [unblockPerson, isBusy] = useAsyncAction(async () => {
    await dispatch(unblockUser(id));
    showSnackbar(`You unblocked ${names.displayName}`);
    onUnblocked(id);
  });

  return (
    <PersonRow
      person={{userId: id, ...names}}
      button={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${names.displayName}`}
          variant="tonal"
          size="small"
          isBusy={isBusy}
          onPress={unblockPerson}
        />
      }
    />
  );
};

export default BlockedPersonRow;
