import {useState} from 'react';
import Banner from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  deletionOutcomeChanged,
  selectCurrentUser,
  selectDeletionOutcome,
} from '../../store/session/sessionSlice';
import SignOutSheet from './SignOutSheet';

const DELETION_NOTICES = {
  confirmed: {
    icon: 'check-circle-outline',
    title: 'Your account is deleted',
    message: 'Your data is gone from our server and this phone.',
  },
  unconfirmed: {
    icon: 'help-circle-outline',
    title: 'Deletion wasn’t confirmed',
    message:
      'Your data is off this phone. Sign in to check that your account is gone too.',
  },
} as const;

/** Tells a user who did not sign out why they see the sign-in screen. */
const SessionNotice = () => {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const deletionOutcome = useAppSelector(selectDeletionOutcome);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (deletionOutcome) {
    return (
      <Banner
        {...DELETION_NOTICES[deletionOutcome]}
        onDismiss={() => dispatch(deletionOutcomeChanged(null))}
      />
    );
  }
  if (!user) {
    return null;
  }
  return (
    <>
      <Banner
        icon="clock-alert-outline"
        title="Your sign-in has expired"
        message="Unsent workouts are kept on this phone until you sign in again."
        action={{label: 'Sign out', onPress: () => setIsSheetOpen(true)}}
      />
      {isSheetOpen && <SignOutSheet onCancel={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default SessionNotice;
