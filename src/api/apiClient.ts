import {MINUTE_MS} from '../domain/rules';
import type {HttpClient} from './httpClient';
import type * as Schema from './schema.generated';

export type ApiClient = ReturnType<typeof createApiClient>;

const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

function toVisitInput({
  gymId,
  start,
  end,
  source,
  localDate,
  timeZone,
  updatedAt,
}: Schema.Visit): Schema.VisitInput {
  return {gymId, start, end, source, localDate, timeZone, updatedAt};
}

function toDiaryEntryInput({
  localDate,
  text,
  exercises,
  updatedAt,
}: Schema.DiaryEntry): Schema.DiaryEntryInput {
  return {localDate, text, exercises, updatedAt};
}

function toGymInput({
  name,
  lat,
  lng,
  radiusM,
  autoRecord,
}: Schema.GymInput): Schema.GymInput {
  return {name, lat, lng, radiusM, autoRecord};
}

/** Returns one method for each operation that the app uses, named by its `operationId`. */
export function createApiClient({
  sendRequest,
  setToken,
  onUnauthorized,
}: HttpClient) {
  const sendGet = <T>(url: string) => sendRequest<T>({url});
  const sendPost = <T>(url: string, data?: object) =>
    sendRequest<T>({method: 'POST', url, data});
  const sendPut = <T>(url: string, data?: object) =>
    sendRequest<T>({method: 'PUT', url, data});
  const sendDelete = (url: string) =>
    sendRequest<void>({method: 'DELETE', url});
  const getItems = async <T>(url: string) =>
    (await sendGet<{items: T[]}>(url)).items;
  const getLargeBody = <T>(url: string, params?: object) =>
    sendRequest<T>({url, params, timeout: DOWNLOAD_TIMEOUT_MS});

  return {
    setToken,
    onUnauthorized,

    sendSignInCode: (body: Schema.CodeRequest) =>
      sendPost<void>('/auth/code', body),
    verifySignInCode: (body: Schema.CodeVerification) =>
      sendPost<Schema.Session>('/auth/verify', body),
    deleteSession: () => sendDelete('/auth/session'),

    createPasskeyRegistrationOptions: () =>
      sendPost<Schema.PasskeyRegistrationOptions>(
        '/auth/passkey/registration-options',
      ),
    registerPasskey: (body: Schema.PasskeyAttestation) =>
      sendPost<Schema.Passkey>('/auth/passkey/registration', body),
    createPasskeyAuthenticationOptions: () =>
      sendPost<Schema.PasskeyAuthenticationOptions>(
        '/auth/passkey/authentication-options',
      ),
    authenticateWithPasskey: (body: Schema.PasskeyAssertion) =>
      sendPost<Schema.Session>('/auth/passkey/authentication', body),
    listPasskeys: () => getItems<Schema.Passkey>('/passkeys'),
    deletePasskey: (id: string) => sendDelete(`/passkeys/${id}`),

    getCurrentUser: () => sendGet<Schema.User>('/me'),
    updateCurrentUser: (body: Schema.UserUpdate) =>
      sendPut<Schema.User>('/me', body),
    exportAccount: () => getLargeBody<Schema.AccountExport>('/account/export'),
    deleteAccount: () => sendDelete('/account'),

    listGyms: () => getItems<Schema.Gym>('/gyms'),
    putGym: (id: string, gym: Schema.GymInput) =>
      sendPut<Schema.Gym>(`/gyms/${id}`, toGymInput(gym)),
    deleteGym: (id: string) => sendDelete(`/gyms/${id}`),

    listVisits: (cursor: number | null) =>
      getLargeBody<Schema.VisitPage>('/visits', {cursor}),
    putVisit: (visit: Schema.Visit) =>
      sendPut<Schema.Visit>(`/visits/${visit.id}`, toVisitInput(visit)),
    deleteVisit: (id: string) => sendDelete(`/visits/${id}`),

    listDiaryEntries: (cursor: number | null) =>
      getLargeBody<Schema.DiaryEntryPage>('/diary-entries', {cursor}),
    putDiaryEntry: (entry: Schema.DiaryEntry) =>
      sendPut<Schema.DiaryEntry>(
        `/diary-entries/${entry.id}`,
        toDiaryEntryInput(entry),
      ),
    deleteDiaryEntry: (id: string) => sendDelete(`/diary-entries/${id}`),

    getProfileByHandle: (handle: string) =>
      sendGet<Schema.Profile>(`/handles/${encodeURIComponent(handle)}`),
    listFollows: () => getItems<Schema.Follow>('/follows'),
    putFollow: (userId: string, body: Schema.FollowInput) =>
      sendPut<Schema.Follow>(`/follows/${userId}`, body),
    deleteFollow: (userId: string) => sendDelete(`/follows/${userId}`),
    listBlocks: () => getItems<Schema.Profile>('/blocks'),
    putBlock: (userId: string) => sendPut<Schema.Profile>(`/blocks/${userId}`),
    deleteBlock: (userId: string) => sendDelete(`/blocks/${userId}`),

    putStatus: (body: Schema.StatusInput) =>
      sendPut<Schema.DailyStatus>('/status', body),
    listFriendStatuses: () => getItems<Schema.FriendStatus>('/friends/status'),

    putPushToken: (body: Schema.PushRegistration) =>
      sendPut<Schema.PushRegistration>('/push-token', body),
    deletePushToken: () => sendDelete('/push-token'),
    listNotifications: () =>
      getItems<Schema.ArrivalNotification>('/notifications'),
  };
}
