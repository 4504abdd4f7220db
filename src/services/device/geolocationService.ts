import Geolocation from 'react-native-geolocation-service';
import {SECOND_MS} from '../../domain/rules';
import type {PositionFix} from '../../domain/types';
import {toPositionFix} from './positionFix';

export function getForegroundPosition(): Promise<PositionFix | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(toPositionFix(position)),
      () => resolve(null),
      {
        enableHighAccuracy: true,
        timeout: 15 * SECOND_MS,
        maximumAge: 10 * SECOND_MS,
        // Android would otherwise show its location settings dialog on each foreground.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });
}
