import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import {useSnackbar} from '../../contexts/SnackbarContext';
import type {Gym} from '../../domain/types';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {deleteGym} from '../../store/gyms/gymThunks';

interface DeleteGymButtonProps {
  gym: Gym;
  onDeleted(): void;
}

const DeleteGymButton = ({gym, onDeleted}: DeleteGymButtonProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteGym(gym.id));
    showSnackbar('Gym deleted');
    onDeleted();
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete gym"
        color="error"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${gym.name}?`}
          message="Your past visits stay. New ones won’t be logged there."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
          isBusy={isDeleting}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginRight: -10},
});

export default DeleteGymButton;
