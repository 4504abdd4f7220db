import {useState} from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import RowContent from '../../components/RowContent';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {formatLocalDate} from '../../domain/format';
import {getLocalDate} from '../../domain/rules';
import type {Passkey} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectTimeZone} from '../../store/device/deviceSlice';
import {deletePasskey} from '../../store/session/passkeyThunks';

interface PasskeyRowProps {
  passkey: Passkey;
  onRemoved(passkeyId: string): void;
}

const PasskeyRow = ({
  passkey: {id, createdAt, lastUsedAt},
  onRemoved,
}: PasskeyRowProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const timeZone = useAppSelector(selectTimeZone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatDate = (timestamp: string) =>
    formatLocalDate(getLocalDate(new Date(timestamp), timeZone), 'd MMM yyyy');

  const [removePasskey, isRemoving] = useAsyncAction(async () => {
    await dispatch(deletePasskey(id));
    onRemoved(id);
    showSnackbar('Passkey removed');
  });

  return (
    <>
      <RowContent
        title={`Added ${formatDate(createdAt)}`}
        subtitle={
          lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Not used yet'
        }
        leading={<IconBadge name="key-variant" />}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove the passkey added ${formatDate(createdAt)}`}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ConfirmSheet
          title="Remove this passkey?"
          message="It won’t sign you in any more. You can always use your e-mail."
          confirmLabel="Remove"
          isBusy={isRemoving}
          onConfirm={removePasskey}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default PasskeyRow;
