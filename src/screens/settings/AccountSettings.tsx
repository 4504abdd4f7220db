import {useState} from 'react';
import ActionRow from '../../components/ActionRow';
import RowGroup from '../../components/RowGroup';
import {useServices} from '../../contexts/ServicesContext';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {shareAccountExport} from '../../store/session/exportThunks';
import {
  selectCurrentUser,
  selectDeletionRequestedAt,
} from '../../store/session/sessionSlice';
import DeleteAccountSheet from '../account/DeleteAccountSheet';
import SignOutSheet from '../account/SignOutSheet';

const AccountSettings = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const {config, links} = useServices();
  const email = useAppSelector(selectCurrentUser)?.email;
  const deletionRequestedAt = useAppSelector(selectDeletionRequestedAt);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const [exportData, isExporting] = useAsyncAction(() =>
    dispatch(shareAccountExport()),
  );

  function contactSupport() {
    const subject = encodeURIComponent(`Gym Check Friend ${config.appVersion}`);
    links
      .openUrl(`mailto:${config.supportEmail}?subject=${subject}`)
      .catch(() =>
        showSnackbar(`No mail app found. Write to ${config.supportEmail}`),
      );
  }

  return (
    <>
      <RowGroup>
        <ActionRow
          icon="key-variant"
          title="Passkeys"
          hasChevron
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ActionRow
          icon="tray-arrow-down"
          title="Export my data"
          hasChevron
          isBusy={isExporting}
          onPress={exportData}
        />
        <ActionRow
          icon="lifebuoy"
          title="Contact support"
          hasChevron
          onPress={contactSupport}
        />
        <ActionRow
          icon="logout"
          title="Sign out"
          subtitle={email}
          onPress={() => setOpenSheet('signOut')}
        />
        <ActionRow
          icon="trash-can"
          title="Delete account"
          subtitle={
            deletionRequestedAt && !openSheet
              ? 'Requested, but not confirmed yet'
              : undefined
          }
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onCancel={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onCancel={closeSheet} />}
    </>
  );
};

export default AccountSettings;
