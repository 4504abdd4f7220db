import {putFollow} from '../src/services/relationships.ts';
import {updateCurrentUser} from '../src/services/users.ts';
import {seedDemoHistory} from './demoHistory.ts';
import type {DevContext} from './devContext.ts';
import {
  createMutualFollow,
  createSimulatedUser,
  simulateArrival,
  simulateFinishedVisit,
} from './simulation.ts';

export const DEMO_EMAIL = 'sam@example.com';

export async function seedDemoData(context: DevContext): Promise<void> {
  function createUser(displayName: string, handle: string): Promise<string> {
    const email = displayName.toLowerCase().replace(/ .*/, '@example.com');
    return createSimulatedUser(context, email, handle, displayName);
  }

  const sam = await createUser('Sam Rivera', 'sam_r');
  const maya = await createUser('Maya Chen', 'maya');
  const leo = await createUser('Leo Martins', 'leo_lifts');
  const aiko = await createUser('Aiko Sato', 'aiko');
  const noah = await createUser('Noah Berg', 'noahb');
  const priya = await createUser('Priya Nair', 'priya_n');
  const tom = await createUser('Tom Okafor', 'tom_o');
  const ines = await createUser('Ines Duarte', 'ines_d');
  const elena = await createUser('Elena Rossi', 'elena');
  const omar = await createUser('Omar Haddad', 'omar_h');
  await createUser('Jonas Klein', 'jonas_k');

  await updateCurrentUser(context, sam, {weeklyGoalDays: 4});
  await seedDemoHistory(context, sam);

  // The arrivals precede the follows, so they notify no one.
  await simulateArrival(context, maya, 12);
  await simulateArrival(context, leo, 48);
  await simulateFinishedVisit(context, aiko, 75);
  await simulateFinishedVisit(context, noah, 40);

  for (const friend of [maya, leo, aiko, noah, priya, tom]) {
    await createMutualFollow(context, sam, friend);
  }
  await putFollow(context, sam, noah, {notify: false});
  await putFollow(context, sam, ines, {});
  await putFollow(context, elena, sam, {});
  await putFollow(context, omar, sam, {});
}
