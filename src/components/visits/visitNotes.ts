import {MIN_VISIT_MINUTES} from '../../domain/rules';
import type {LocalVisit} from '../../domain/types';
import {endsOnNextDay} from '../../domain/visitForm';
import type {ColorName} from '../../theme';
import type {IconName} from '../Icon';

export const DISCARDED_VISIT_NOTE = `Under ${MIN_VISIT_MINUTES} minutes, not counted`;

interface VisitNote {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** Returns the remarks that a visit's row shows under its times. */
export function listVisitNotes(
  visit: LocalVisit,
  isPending: boolean,
): VisitNote[] {
  const notes: VisitNote[] = [];
  if (endsOnNextDay(visit)) {
    notes.push({
      icon: 'weather-night',
      color: 'onSurfaceVariant',
      text: 'Ended the next day',
    });
  }
  if (visit.refusal) {
    notes.push({
      icon: 'alert-circle',
      color: 'error',
      text: `Not counted. ${visit.refusal.message}`,
    });
  } else if (visit.state === 'discarded') {
    notes.push({
      icon: 'timer-off-outline',
      color: 'onSurfaceVariant',
      text: DISCARDED_VISIT_NOTE,
    });
  }
  if (isPending) {
    notes.push({
      icon: 'cloud-upload-outline',
      color: 'onWarningContainer',
      text: 'Not uploaded yet',
    });
  }
  return notes;
}
