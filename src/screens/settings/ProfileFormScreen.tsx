import FormScrollView from '../../components/FormScrollView';
import HeroIcon from '../../components/account/HeroIcon';
import AppText from '../../components/AppText';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {AppScreenProps} from '../../navigation/types';
import ProfileForm from '../account/ProfileForm';
import {useProfileForm} from '../account/useProfileForm';

const ProfileFormScreen = ({navigation}: AppScreenProps<'ProfileForm'>) => {
  const showSnackbar = useSnackbar();
  const form = useProfileForm(handleSaved);
  const {isBlocked, leaveScreen, cancelLeaving} = useLeaveGuard(form.isDirty);

  function handleSaved(): void {
    showSnackbar('Profile saved');
    leaveScreen();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Your profile" onBack={navigation.goBack} />
      <FormScrollView>
        <AppText color="onSurfaceVariant">
          Friends see your name, and find you by your exact handle.
        </AppText>
        <HeroIcon name="account" />
        <ProfileForm form={form} submitLabel="Save" />
      </FormScrollView>
      {isBlocked && (
        <DiscardChangesSheet onDiscard={leaveScreen} onCancel={cancelLeaving} />
      )}
    </ScreenContainer>
  );
};

export default ProfileFormScreen;
