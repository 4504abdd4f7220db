import {randomUUID} from 'node:crypto';
import {deriveVisitOutcome} from '../../src/rules/visit.ts';
import type {Client} from './client.ts';

export const RECORD_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_RECORD_ID = '22222222-2222-4222-8222-222222222222';

/** Converts a Europe/Berlin winter time to a UTC timestamp. */
export function toTimestamp(time: string, date = '2027-03-08'): string {
  return new Date(`${date}T${time}+01:00`).toISOString();
}

export const GYM_INPUT = {
  name: 'Harbor Fitness',
  lat: 53.5436,
  lng: 9.9885,
  radiusM: 100,
  autoRecord: true,
};

export const EXERCISE = {name: 'Back squat', sets: 4, reps: 6, weightKg: 62.5};

export const DIARY_INPUT = {
  localDate: '2027-03-08',
  text: 'Leg day',
  exercises: [EXERCISE],
  updatedAt: toTimestamp('19:00'),
};

export function createVisitInput(
  startTime: string,
  endTime: string | null,
  localDate = '2027-03-08',
) {
  const start = toTimestamp(startTime, localDate);
  const end = endTime && toTimestamp(endTime, localDate);
  return {
    gymId: null,
    start,
    end,
    source: 'auto',
    localDate,
    timeZone: 'Europe/Berlin',
    updatedAt: end ?? start,
  };
}

export function createVisit(
  startTime: string,
  endTime: string | null,
  localDate?: string,
) {
  const input = createVisitInput(startTime, endTime, localDate);
  return {id: randomUUID(), ...input, ...deriveVisitOutcome(input)};
}

interface Overrides {
  id?: string;
  localDate?: string;
  [field: string]: unknown;
}

export function putVisit(
  user: Client,
  startTime: string,
  endTime: string | null,
  {id = randomUUID(), ...fields}: Overrides = {},
) {
  return user.put(`/visits/${id}`, {
    ...createVisitInput(startTime, endTime, fields.localDate),
    ...fields,
  });
}

export function putGym(
  user: Client,
  {id = randomUUID(), ...fields}: Overrides = {},
) {
  return user.put(`/gyms/${id}`, {...GYM_INPUT, ...fields});
}

export function putDiaryEntry(
  user: Client,
  {id = randomUUID(), ...fields}: Overrides = {},
) {
  return user.put(`/diary-entries/${id}`, {...DIARY_INPUT, ...fields});
}

export function putPushToken(user: Client) {
  return user.put('/push-token', {pushToken: randomUUID()}).expect(200);
}

export async function repeatRequest(
  count: number,
  sendRequest: () => PromiseLike<unknown>,
) {
  for (let index = 0; index < count; index++) {
    await sendRequest();
  }
}
