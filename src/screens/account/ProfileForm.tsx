import {useWatch} from 'react-hook-form';
import FormFooter from '../../components/FormFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import {MAX_DISPLAY_NAME_LENGTH, normalizeName} from '../../domain/rules';
import type {useProfileForm} from './useProfileForm';

interface ProfileFormProps {
  form: ReturnType<typeof useProfileForm>;
  submitLabel: string;
}

const ProfileForm = ({form, submitLabel}: ProfileFormProps) => {
  const {control, setFocus, submitForm, isSaving} = form;
  const [displayName, handle] = useWatch({
    control,
    name: ['displayName', 'handle'],
  });
  const nameLength = Array.from(normalizeName(displayName)).length;

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
        trailing={
          <AppText
            variant="caption"
            color={
              nameLength > MAX_DISPLAY_NAME_LENGTH
                ? 'error'
                : 'onSurfaceVariant'
            }>
            {nameLength}/{MAX_DISPLAY_NAME_LENGTH}
          </AppText>
        }
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        prefix={handle.startsWith('@') ? undefined : '@'}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormFooter>
        <Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />
      </FormFooter>
    </>
  );
};

export default ProfileForm;
