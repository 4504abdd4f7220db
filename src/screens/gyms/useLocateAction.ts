import {useSnackbar} from '../../contexts/SnackbarContext';
import type {PositionFix} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectPermissions} from '../../store/device/deviceSlice';
import {requestPermission} from '../../store/device/deviceThunks';
import type {DevicePosition} from './useDevicePosition';

/** Returns a user action that prompts for location if necessary and passes a new fix to `onFix`. */
export function useLocateAction(
  device: DevicePosition,
  onFix: (fix: PositionFix) => void,
) {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {locationWhileUsing} = useAppSelector(selectPermissions);

  return useAsyncAction(async () => {
    if (locationWhileUsing === 'denied') {
      await dispatch(requestPermission('locationWhileUsing'));
    }
    const fix = await device.refreshFix();
    if (fix) {
      onFix(fix);
    } else {
      showSnackbar(
        'We can’t tell where you are. Check that location is on and allowed in Settings.',
      );
    }
  });
}
