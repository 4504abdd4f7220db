import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {
  MISSING_NAME_MESSAGE,
  profileFormSchema,
  type ProfileFormValues,
} from '../../domain/profileForm';
import {hasErrorCode} from '../../domain/requestError';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import {updateUser} from '../../store/session/userThunks';

export function useProfileForm(onSaved: () => void) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: valibotResolver(profileFormSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      handle: user?.handle ?? '',
    },
  });

  async function saveProfile(profile: ProfileFormValues) {
    try {
      await dispatch(updateUser(profile));
      onSaved();
    } catch (error) {
      if (hasErrorCode(error, 'handle_taken')) {
        setError('handle', {
          message: `@${profile.handle} is taken. Try another.`,
        });
      } else if (hasErrorCode(error, 'invalid_request')) {
        // Only the server detects a name that consists of invisible characters.
        setError('displayName', {message: MISSING_NAME_MESSAGE});
      } else {
        throw error;
      }
    }
  }

  const [submitForm, isSaving] = useAsyncAction(() =>
    handleSubmit(saveProfile)(),
  );
  return {control, setFocus, submitForm, isSaving, isDirty: formState.isDirty};
}
