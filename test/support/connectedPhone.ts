import {selectIsLiveConnected} from '../../src/store/sync/connectionSlice';
import {startSignedInPhone, waitUntil} from './testPhone';

/** An iPhone whose app has no socket and runs only on background fetch. */
export const SUSPENDED_PHONE = {
  isForeground: false,
  supportsInstantAlerts: false,
};

export function waitForLiveConnection(phone) {
  return waitUntil(() =>
    expect(phone.select(selectIsLiveConnected)).toBe(true),
  );
}

/** Resolves once `/live` is connected and the refresh that follows its snapshot has finished. */
export async function startConnectedPhone(server, account, options?) {
  const phone = await startSignedInPhone(server, account, options);
  await waitForLiveConnection(phone);
  await phone.backgroundFetch.runTask();
  return phone;
}
