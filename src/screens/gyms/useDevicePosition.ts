import {useCallback, useEffect, useState} from 'react';
import type {PositionFix} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  selectIsForeground,
  selectPermissions,
} from '../../store/device/deviceSlice';
import {getCurrentPosition} from '../../store/device/deviceThunks';

export interface DevicePosition {
  fix: PositionFix | null;
  isLocating: boolean;
  /** Takes a new fix. Never prompts. */
  refreshFix(): Promise<PositionFix | null>;
}

/** Takes a fix on mount, on foreground and when location access changes. */
export function useDevicePosition(): DevicePosition {
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(selectPermissions);
  const isForeground = useAppSelector(selectIsForeground);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [isLocating, setIsLocating] = useState(true);

  const refreshFix = useCallback(async () => {
    setIsLocating(true);
    const newFix = await dispatch(getCurrentPosition());
    setFix(newFix);
    setIsLocating(false);
    return newFix;
  }, [dispatch]);

  useEffect(() => {
    if (isForeground) {
      refreshFix();
    }
  }, [isForeground, permissions, refreshFix]);

  return {fix, isLocating, refreshFix};
}
