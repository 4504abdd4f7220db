import {Platform} from 'react-native';
import type {AutoRecordStatus} from '../../domain/autoRecord';

/** The system's own name for the background location option. */
export const ALWAYS_OPTION =
  Platform.OS === 'android' ? '“Allow all the time”' : '“Always”';

/** Google Play requires this disclosure before the background location prompt. */
export const LOCATION_DISCLOSURE =
  'Gym Check Friend uses your location to record gym visits, even when the app is closed. Friends see your status and minutes, never where you are.';

export const PROBLEM_MESSAGES: Record<
  Exclude<AutoRecordStatus, 'on'>,
  {cause: string; remedy: string}
> = {
  noGym: {cause: 'no gym yet', remedy: 'Add your gym to log visits.'},
  gymsSwitchedOff: {
    cause: 'you check in by hand',
    remedy: 'Switch on “Record automatically” for a gym to log visits there.',
  },
  locationServiceOff: {
    cause: 'location is switched off',
    remedy: 'Turn on your phone’s location services to log visits.',
  },
  locationDenied: {
    cause: 'location isn’t allowed',
    remedy: 'Allow location to log visits.',
  },
  alwaysDenied: {
    cause: `location isn’t set to ${ALWAYS_OPTION}`,
    remedy: `Set location to ${ALWAYS_OPTION} to log visits.`,
  },
  approximateLocation: {
    cause: 'location isn’t precise',
    remedy: 'Turn on precise location to log visits.',
  },
};
