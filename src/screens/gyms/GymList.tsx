import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import {ERROR_MESSAGES} from '../../domain/errorMessages';
import {MAX_GYM_COUNT} from '../../domain/rules';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectGyms} from '../../store/gyms/gymsSlice';
import {selectHasLoadedGyms} from '../../store/sync/syncSlice';
import GymsPlaceholder from './GymsPlaceholder';

const GymList = () => {
  const navigation = useAppNavigation();
  const gyms = useAppSelector(selectGyms);
  const hasLoaded = useAppSelector(selectHasLoadedGyms);
  const addAction = {
    label: 'Add a gym',
    icon: 'plus',
    onPress: () => navigation.navigate('GymForm', {}),
  } as const;

  if (!hasLoaded) {
    return <GymsPlaceholder />;
  }
  if (gyms.length === 0) {
    return (
      <EmptyState
        icon="map-marker-plus"
        sideIcons={['dumbbell', 'timer-outline']}
        title="No gym yet"
        message="Tell us where you train, and your visits log themselves."
        action={addAction}
      />
    );
  }

  const isLimitReached = gyms.length >= MAX_GYM_COUNT;
  return (
    <>
      <RowGroup>
        {gyms.map(({id, name, radiusM, autoRecord}) => (
          <ActionRow
            key={id}
            icon={autoRecord ? 'map-marker' : 'map-marker-off'}
            title={name}
            subtitle={`${radiusM} m · ${autoRecord ? 'records automatically' : 'check in by hand'}`}
            hasChevron
            onPress={() => navigation.navigate('GymForm', {gymId: id})}
          />
        ))}
      </RowGroup>
      <Button {...addAction} isDisabled={isLimitReached} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {isLimitReached
          ? ERROR_MESSAGES.gym_limit_reached
          : `${gyms.length} of ${MAX_GYM_COUNT} gyms. Friends never see where they are.`}
      </AppText>
    </>
  );
};

export default GymList;
