import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import BottomSheet from '../../components/BottomSheet';
import ButtonRow from '../../components/ButtonRow';
import VisitFormFields from '../../components/visits/VisitFormFields';
import {useSnackbar} from '../../contexts/SnackbarContext';
import type {Visit} from '../../domain/types';
import {
  suggestVisitTimes,
  toVisitFormValues,
  type VisitFormValues,
} from '../../domain/visitForm';
import {
  createVisitSchema,
  type VisitSchemaContext,
} from '../../domain/visitSchema';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectNowMs, selectTimeFormat} from '../../store/device/deviceSlice';
import {selectGyms} from '../../store/gyms/gymsSlice';
import {selectVisits} from '../../store/visits/visitsSlice';
import {saveVisit, type VisitFields} from '../../store/visits/visitThunks';

interface VisitFormSheetProps {
  localDate: string;
  /** The visit of `localDate` to edit. Without one, the form adds a visit. */
  visit?: Visit;
  initialOpenField?: keyof VisitFormValues;
  onClose(): void;
}

const VisitFormSheet = ({
  localDate,
  visit,
  initialOpenField,
  onClose,
}: VisitFormSheetProps) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const gyms = useAppSelector(selectGyms);
  const visits = useAppSelector(selectVisits);
  const now = new Date(useAppSelector(selectNowMs));
  const {timeZone, uses24HourClock} = useAppSelector(selectTimeFormat);
  const context: VisitSchemaContext = {
    localDate,
    timeZone: visit?.timeZone ?? timeZone,
    visit,
    visits,
    now,
    uses24HourClock,
  };

  const {control, handleSubmit} = useForm<
    VisitFormValues,
    unknown,
    VisitFields
  >({
    resolver: valibotResolver(createVisitSchema(context)),
    defaultValues: visit
      ? toVisitFormValues(visit)
      : {...suggestVisitTimes(context, now), gymId: gyms[0]?.id ?? null},
  });

  const [submitVisit, isSaving] = useAsyncAction(
    async (fields: VisitFields) => {
      await dispatch(saveVisit(fields, visit?.id));
      showSnackbar(visit ? 'Visit updated' : 'Visit added');
      onClose();
    },
  );

  return (
    <BottomSheet
      title={visit ? 'Edit visit' : 'Add a visit'}
      onDismiss={onClose}>
      <VisitFormFields
        control={control}
        context={context}
        gyms={gyms}
        initialOpenField={initialOpenField}
      />
      <ButtonRow
        secondary={{label: 'Cancel', onPress: onClose}}
        primary={{
          label: 'Save',
          onPress: handleSubmit(submitVisit),
          isBusy: isSaving,
        }}
      />
    </BottomSheet>
  );
};

export default VisitFormSheet;
