import {useLayoutEffect} from 'react';
import {useController} from 'react-hook-form';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import SwitchRow from '../../components/SwitchRow';
import {useAppSelector} from '../../hooks/useAppStore';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {AppScreenProps} from '../../navigation/types';
import {selectGymById} from '../../store/gyms/gymsSlice';
import DeleteGymButton from '../gyms/DeleteGymButton';
import GymForm from '../gyms/GymForm';
import {useGymForm} from '../gyms/useGymForm';

const GymFormScreen = ({navigation, route}: AppScreenProps<'GymForm'>) => {
  const {gymId} = route.params;
  const gym = useAppSelector(state => selectGymById(state, gymId));
  const form = useGymForm(gym);
  const autoRecord = useController({control: form.control, name: 'autoRecord'});
  const {isBlocked, leaveScreen, cancelLeaving} = useLeaveGuard(
    form.formState.isDirty,
  );

  // On iOS the back swipe would take drags from the slider and the map.
  useLayoutEffect(() => {
    navigation.setOptions({gestureEnabled: false});
  }, [navigation]);

  return (
    <ScreenContainer>
      <ScreenHeader
        title={gymId ? 'Edit gym' : 'New gym'}
        navigationButton="close"
        onBack={navigation.goBack}>
        {gym && <DeleteGymButton gym={gym} onDeleted={leaveScreen} />}
      </ScreenHeader>
      <GymForm form={form} gymId={gymId} onSaved={leaveScreen}>
        <SwitchRow
          title="Record automatically"
          subtitle="Turn off if you live or work in the circle."
          value={autoRecord.field.value}
          onChange={autoRecord.field.onChange}
        />
      </GymForm>
      {isBlocked && (
        <DiscardChangesSheet onDiscard={leaveScreen} onCancel={cancelLeaving} />
      )}
    </ScreenContainer>
  );
};

export default GymFormScreen;
