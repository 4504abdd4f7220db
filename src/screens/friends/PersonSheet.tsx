import ConfirmSheet from '../../components/ConfirmSheet';
import PersonOptionsSheet from '../../components/friends/PersonOptionsSheet';
import ReportAddressSheet from '../../components/friends/ReportAddressSheet';
import {useServices} from '../../contexts/ServicesContext';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {createReportUrl, type Person} from '../../domain/friends';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {blockUser, unfollowUser} from '../../store/friends/followThunks';

export interface PersonSheetState {
  kind: 'options' | 'unfollow' | 'block' | 'reportAddress';
  person: Person;
}

interface PersonSheetProps extends PersonSheetState {
  /** Null closes the sheet. */
  onChange(sheet: PersonSheetState | null): void;
  onBlocked(): void;
}

/** The options for one person, and the sheets to which they lead. */
const PersonSheet = ({kind, person, onChange, onBlocked}: PersonSheetProps) => {
  const {userId, handle, displayName, isFollower} = person;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {config, links} = useServices();
  const closeSheet = () => onChange(null);

  const [unfollowPerson, isUnfollowing] = useAsyncAction(async () => {
    await dispatch(unfollowUser(userId)).finally(closeSheet);
    showSnackbar(`You unfollowed ${displayName}`);
  });

  const [blockPerson, isBlocking] = useAsyncAction(async () => {
    await dispatch(blockUser(userId)).finally(closeSheet);
    showSnackbar(`You blocked ${displayName}`);
    onBlocked();
  });

  async function reportPerson() {
    try {
      await links.openUrl(createReportUrl(config.supportEmail, person));
      closeSheet();
    } catch {
      onChange({kind: 'reportAddress', person});
    }
  }

  switch (kind) {
    case 'options':
      return (
        <PersonOptionsSheet
          person={person}
          onUnfollow={() => onChange({kind: 'unfollow', person})}
          onReport={reportPerson}
          onBlock={() => onChange({kind: 'block', person})}
          onDismiss={closeSheet}
        />
      );
    case 'unfollow':
      return (
        <ConfirmSheet
          title={`Unfollow ${displayName}?`}
          message={
            isFollower
              ? 'You’ll stop seeing each other’s gym status. You can follow back at any time.'
              : `To follow again, search for @${handle}.`
          }
          confirmLabel="Unfollow"
          onConfirm={unfollowPerson}
          onCancel={closeSheet}
          isBusy={isUnfollowing}
        />
      );
    case 'block':
      return (
        <ConfirmSheet
          title={`Block ${displayName}?`}
          message="You won’t be able to find, follow or see each other. We won’t tell them. You can unblock them in Settings."
          confirmLabel="Block"
          onConfirm={blockPerson}
          onCancel={closeSheet}
          isBusy={isBlocking}
        />
      );
    case 'reportAddress':
      return (
        <ReportAddressSheet
          handle={handle}
          supportEmail={config.supportEmail}
          onDismiss={closeSheet}
        />
      );
  }
};

export default PersonSheet;
