import {useState} from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import {formatCount} from '../../domain/format';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {prepareSignOut, signOut} from '../../store/session/sessionThunks';
import {selectOpenVisit} from '../../store/visits/visitsSlice';

/** Asks before `prepareSignOut`, which ends an open visit, and again if anything is unsent. */
const SignOutSheet = ({onCancel}: {onCancel(): void}) => {
  const dispatch = useAppDispatch();
  const openVisit = useAppSelector(selectOpenVisit);
  const [unsentCount, setUnsentCount] = useState(0);

  const [signOutIfSent, isPreparing] = useAsyncAction(async () => {
    const count = await dispatch(prepareSignOut());
    setUnsentCount(count);
    if (count === 0) {
      await dispatch(signOut());
    }
  });
  const [forceSignOut, isSigningOut] = useAsyncAction(() =>
    dispatch(signOut()),
  );

  if (unsentCount > 0) {
    return (
      // The key opens a new sheet, which screen readers announce.
      <ConfirmSheet
        key="unsent"
        title={`${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`}
        message="Signing out erases the visits, diary entries and drafts that are only on this phone."
        cancelLabel="Keep my changes"
        confirmLabel="Sign out anyway"
        isBusy={isSigningOut}
        onConfirm={forceSignOut}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        openVisit
          ? 'You’re at the gym, so we’ll check you out first. Your history stays in your account.'
          : 'This phone will stop recording visits. Your history stays in your account.'
      }
      confirmLabel="Sign out"
      isBusy={isPreparing}
      onConfirm={signOutIfSent}
      onCancel={onCancel}
    />
  );
};

export default SignOutSheet;
