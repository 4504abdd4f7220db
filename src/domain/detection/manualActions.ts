import {confirmArrival} from './arrival';
import type {DetectionContext, DetectionModel} from './model';
import {findRunningDwell, setPresence} from './presences';
import {closeVisit, findOpenVisit, openVisit} from './visitTransitions';

export function applyCheckIn(
  model: DetectionModel,
  time: Date,
  context: DetectionContext,
): DetectionModel {
  if (findOpenVisit(model.visits)) {
    return model;
  }
  const dwell = findRunningDwell(model.presences);
  if (dwell) {
    // After a restart the user overrules the position, which would close an automatic visit.
    const source = dwell.restartCount > 0 ? 'manual' : 'auto';
    return confirmArrival(
      model,
      {presence: dwell.presence, start: dwell.startedAt, source},
      context,
    );
  }

  const id = context.createId();
  const presence = model.presences.at(-1);
  const onlyGym = context.gyms.length === 1 ? context.gyms[0] : undefined;
  const gymId = presence?.gymId ?? onlyGym?.id ?? null;
  const opened = openVisit(
    model,
    {id, gymId, source: 'manual', start: time.toISOString()},
    context,
  );
  return presence
    ? setPresence(opened, {...presence, dwell: null, visitId: id})
    : opened;
}

export function applyCheckOut(
  model: DetectionModel,
  time: Date,
  context: DetectionContext,
): DetectionModel {
  const visit = findOpenVisit(model.visits);
  if (!visit) {
    return model;
  }
  // A dwell that belongs to this stay must not open a new visit after the check-out.
  const presences = model.presences.map(presence =>
    visit.gymId === null || visit.gymId === presence.gymId
      ? {...presence, dwell: null}
      : presence,
  );
  return closeVisit({...model, presences}, visit, time, context);
}
