import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAuthenticator} from './support/authenticator.ts';
import {
  createVisitInput,
  DIARY_INPUT,
  GYM_INPUT,
  RECORD_ID,
} from './support/fixtures.ts';
import {connectLive, openSocket} from './support/liveClient.ts';
import {fillPath, OPERATIONS} from './support/openapi.ts';
import {startWithFriends, startWithUser} from './support/testServer.ts';

const SEED = 20270308;

const VALID_BODIES = {
  sendSignInCode: {email: 'ada@example.com'},
  verifySignInCode: {email: 'ada@example.com', code: '123456'},
  registerPasskey: createAuthenticator().createAttestation({challenge: 'AA'}),
  authenticateWithPasskey: createAuthenticator().createAssertion({
    challenge: 'AA',
  }),
  updateCurrentUser: {
    handle: 'ada',
    displayName: 'Ada',
    sharingPaused: false,
    weeklyGoalDays: 3,
  },
  putGym: GYM_INPUT,
  putVisit: createVisitInput('18:00', '18:05'),
  putDiaryEntry: DIARY_INPUT,
  putFollow: {notify: true},
  putStatus: {timeZone: 'Europe/Berlin'},
  putPushToken: {pushToken: RECORD_ID},
};

const BOUNDARY_VALUES = [
  null,
  '',
  '\u0000',
  '\uD83E',
  '__proto__',
  'x'.repeat(5000),
  -1,
  0.5,
  1e308,
  [],
  {},
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '2000-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999Z',
  '2027-03-08T24:00:00Z',
  '2027-03-08T23:60:00Z',
  '2027-13-01T00:00:00Z',
  `urn:uuid:${RECORD_ID}`,
];

/** Returns a copy of `body` for each position in it, with `replacement` at that position. */
function listMutations(body: unknown, replacement: unknown): unknown[] {
  const entries = typeof body === 'object' ? Object.entries(body ?? {}) : [];
  const nestedMutations = entries.flatMap(([key, value]) =>
    listMutations(value, replacement).map(mutation =>
      Object.assign(structuredClone(body), {[key]: mutation}),
    ),
  );
  return [replacement, ...nestedMutations];
}

function createBodyArbitrary(validBody: object) {
  const mutatedBody = fc
    .oneof(
      fc.constantFrom(...BOUNDARY_VALUES),
      fc.string({unit: 'binary'}),
      fc.jsonValue(),
    )
    .chain(replacement =>
      fc.constantFrom(...listMutations(validBody, replacement)),
    )
    .map(body => JSON.stringify(body));
  return fc.oneof(
    {weight: 8, arbitrary: mutatedBody},
    fc.string(),
    fc.constant(JSON.stringify(validBody)),
  );
}

/** Mostly generates the valid value, so that the request's other parts are reached. */
function createMostlyValid(
  validValue: string | undefined,
  invalidValues: fc.Arbitrary<string>,
) {
  return fc.oneof(
    {weight: 4, arbitrary: fc.constant(validValue)},
    invalidValues,
  );
}

const urlComponents = fc.oneof(
  fc.string({unit: 'binary', minLength: 1}).map(encodeURIComponent),
  fc.constantFrom(
    '%',
    '%E0%A4%A',
    '%00',
    '-1',
    '1e30',
    '1.5',
    '%20',
    '1&cursor=2',
  ),
);

const contentTypes = fc.constantFrom(
  'text/plain',
  'application/json; charset=utf-99',
  'application/json;;',
  'multipart/form-data',
  'application/x+json',
  '*/*',
  ';',
);

test.each(OPERATIONS)(
  '$operationId answers malformed input without a 5xx',
  async ({operationId, method, path, hasBody}) => {
    const {server, ben} = await startWithFriends({
      limits: {codesPerIpPerHour: 1000, exportsPerUserPerHour: 1000},
    });
    const requests = fc.record({
      parameter: createMostlyValid(ben.id, urlComponents),
      query: createMostlyValid(
        '',
        urlComponents.map(cursor => `?cursor=${cursor}`),
      ),
      contentType: createMostlyValid('application/json', contentTypes),
      body: hasBody
        ? createBodyArbitrary(VALID_BODIES[operationId])
        : createMostlyValid(undefined, fc.json()),
    });
    expect(operationId in VALID_BODIES).toBe(hasBody);

    await fc.assert(
      fc.asyncProperty(
        requests,
        async ({parameter, query, contentType, body}) => {
          const ada = await server.signIn('ada');

          const response = await ada
            .send(method, fillPath(path, parameter) + query, body)
            .set('Content-Type', contentType);

          expect(response.status).toBeLessThan(500);
        },
      ),
      {seed: SEED, numRuns: hasBody ? 120 : 25},
    );
  },
);

test('no boundary value in an open visit causes a 5xx', async () => {
  const {ada} = await startWithFriends();
  const bodies = BOUNDARY_VALUES.flatMap(value =>
    listMutations(createVisitInput('18:00', null), value),
  );
  const statusCodes = new Set();

  for (const body of bodies) {
    const path = `/visits/${crypto.randomUUID()}`;
    const response = await ada.put(path, JSON.stringify(body)).type('json');
    statusCodes.add(response.status);
    await ada.delete(path).expect(204);
  }

  expect(statusCodes).toEqual(new Set([200, 400]));
});

test('a malformed frame closes only its own socket', async () => {
  const {server, ada} = await startWithUser();
  const unaffected = await connectLive(ada);
  const frames = fc.oneof(
    createBodyArbitrary({type: 'auth', token: 'unknown'}),
    fc.uint8Array(),
    fc.constant('x'.repeat(5000)),
  );

  await fc.assert(
    fc.asyncProperty(
      frames,
      fc.boolean(),
      fc.boolean(),
      async (frame, binary, isAuthenticated) => {
        const live = await (isAuthenticated
          ? connectLive(ada)
          : openSocket(server.url));

        live.socket.send(frame, {binary});

        expect(await live.closeCode).toBeOneOf([1007, 1009, 4400, 4401]);
      },
    ),
    {seed: SEED},
  );

  expect(await unaffected.takeMessages()).toEqual([]);
});
