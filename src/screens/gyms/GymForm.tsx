import {useState, type PropsWithChildren} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import GymFormLayout from '../../components/gyms/GymFormLayout';
import RadiusField from '../../components/gyms/RadiusField';
import UnmovedPinSheet from '../../components/gyms/UnmovedPinSheet';
import {useServices} from '../../contexts/ServicesContext';
import {useSnackbar} from '../../contexts/SnackbarContext';
import {getErrorMessage} from '../../domain/errorMessages';
import {
  isAccurateFix,
  MISSING_GYM_NAME_MESSAGE,
  toGymInput,
  type GymFormValues,
} from '../../domain/gymForm';
import {hasErrorCode} from '../../domain/requestError';
import type {GymInput} from '../../domain/types';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {saveGym} from '../../store/gyms/gymThunks';
import AlwaysRefusedBanner from './AlwaysRefusedBanner';
import CurrentPositionPicker from './CurrentPositionPicker';
import MapPinPicker from './MapPinPicker';
import {useDevicePosition} from './useDevicePosition';

interface GymFormProps extends PropsWithChildren {
  form: UseFormReturn<GymFormValues>;
  /** Undefined for a new gym. */
  gymId: string | undefined;
  onSaved(): void;
}

/** `children` are further fields, shown under the radius. */
const GymForm = ({form, gymId, onSaved, children}: GymFormProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {GymMap} = useServices().views;
  const device = useDevicePosition();
  const pin = useController({control: form.control, name: 'pin'});
  const radius = useController({control: form.control, name: 'radiusM'});
  const [newGymId] = useState(() => createUuid());
  const [unconfirmedInput, setUnconfirmedInput] = useState<GymInput>();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();

  function showSaveError(error: unknown) {
    // Only the server detects a name that consists of invisible characters.
    if (hasErrorCode(error, 'invalid_request')) {
      form.setError('name', {message: MISSING_GYM_NAME_MESSAGE});
    } else {
      setSaveErrorMessage(getErrorMessage(error));
    }
  }

  const [saveInput, isSaving] = useAsyncAction(async (input: GymInput) => {
    setUnconfirmedInput(undefined);
    setSaveErrorMessage(undefined);
    await dispatch(saveGym(gymId ?? newGymId, input));
    showSnackbar('Gym saved');
    onSaved();
  }, showSaveError);

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    if (values.pin) {
      saveInput(toGymInput(values, values.pin));
    } else if (device.fix && isAccurateFix(device.fix)) {
      setUnconfirmedInput(toGymInput(values, device.fix));
    } else {
      form.setError('pin', {message: 'Show us where your gym is first.'});
    }
  });

  const pickerProps = {
    pin: pin.field.value,
    device,
    onPinChange: pin.field.onChange,
  };

  return (
    <GymFormLayout
      map={
        GymMap ? (
          <MapPinPicker
            {...pickerProps}
            GymMap={GymMap}
            radiusM={radius.field.value}
          />
        ) : (
          <CurrentPositionPicker {...pickerProps} />
        )
      }
      footer={
        <>
          <FieldError
            message={pin.fieldState.error?.message ?? saveErrorMessage}
          />
          <Button label="Save gym" onPress={submitForm} isBusy={isSaving} />
        </>
      }>
      <AlwaysRefusedBanner />
      <FormTextField
        control={form.control}
        name="name"
        label="Gym name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RadiusField
        label="Check-in radius"
        radiusM={radius.field.value}
        onChange={radius.field.onChange}
      />
      {children}
      {unconfirmedInput && (
        <UnmovedPinSheet
          onConfirm={() => saveInput(unconfirmedInput)}
          onCancel={() => setUnconfirmedInput(undefined)}
        />
      )}
    </GymFormLayout>
  );
};

export default GymForm;
