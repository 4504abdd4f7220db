import {Platform} from 'react-native';
import RowGroup from '../../components/RowGroup';
import type {PermissionName} from '../../domain/types';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectPermissions} from '../../store/device/deviceSlice';
import PermissionRow from './PermissionRow';
import SystemSettingRow from './SystemSettingRow';

// On iOS the button cannot open the location services page itself.
const LOCATION_SERVICES_INSTRUCTION =
  Platform.OS === 'ios'
    ? 'Off for the whole phone. Look under Privacy & Security'
    : 'Off for the whole phone';

/** The permissions in `names`, and any other location setting that is off. */
const PermissionList = ({names}: {names: PermissionName[]}) => {
  const {isLocationServiceEnabled, isLocationPrecise, locationWhileUsing} =
    useAppSelector(selectPermissions);

  return (
    <RowGroup>
      {!isLocationServiceEnabled && (
        <SystemSettingRow
          icon="crosshairs-off"
          title="Location services"
          instruction={LOCATION_SERVICES_INSTRUCTION}
          page="locationServices"
        />
      )}
      {names.map(name => (
        <PermissionRow key={name} name={name} />
      ))}
      {locationWhileUsing === 'granted' && !isLocationPrecise && (
        <SystemSettingRow
          icon="crosshairs-gps"
          title="Precise location"
          instruction="Off. Turn it on to log visits"
        />
      )}
    </RowGroup>
  );
};

export default PermissionList;
