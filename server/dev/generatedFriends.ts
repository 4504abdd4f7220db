import {countFollowees} from '../src/repositories/follows.ts';
import {MAX_FOLLOW_COUNT} from '../src/rules/limits.ts';
import type {DevContext} from './devContext.ts';
import {
  createMutualFollow,
  createSimulatedUser,
  simulateArrival,
  simulateFinishedVisit,
} from './simulation.ts';

// The list lengths are coprime, so a name repeats only after 17 × 13 users.
const FIRST_NAMES =
  'Ada Bruno Carla Dev Émile Farah Gus Hana Ivo Jun Kofi Lena Mateo Nia Otto Rosa Yusuf'.split(
    ' ',
  );
const LAST_NAMES =
  'Alvarez Brandt Costa Dubois Eze Fischer Gupta Holm Ito Jensen Kowalski Lund Moreau'.split(
    ' ',
  );
const MAX_LENGTH_NAME = 'Maximiliana Featherstonehaughs';

function getDisplayName(index: number): string {
  return index % 10 === 0
    ? MAX_LENGTH_NAME
    : `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

/** Adds `count` mutual friends in mixed states, or as many as the follow limit allows. */
export async function addGeneratedFriends(
  context: DevContext,
  userId: string,
  count: number,
): Promise<void> {
  const {db} = context;
  const addedCount = Math.min(
    count,
    MAX_FOLLOW_COUNT - countFollowees(db, userId),
  );
  const firstIndex = Number(
    db.getValue("SELECT count(*) FROM users WHERE handle GLOB 'generated_*'"),
  );

  for (let index = firstIndex; index < firstIndex + addedCount; index++) {
    const handle = `generated_${index}`;
    const friendId = await createSimulatedUser(
      context,
      `${handle}@example.com`,
      handle,
      getDisplayName(index),
    );
    const minutes = 15 + ((index * 7) % 90);
    if (index % 3 === 0) {
      await simulateArrival(context, friendId, minutes);
    } else if (index % 3 === 1) {
      await simulateFinishedVisit(context, friendId, minutes);
    }
    await createMutualFollow(context, userId, friendId);
  }
}
