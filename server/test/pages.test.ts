import {expect, test} from 'vitest';
import {startTestServer} from './support/testServer.ts';

test('the invite page links to the normalized handle in the app', async () => {
  const server = await startTestServer();

  const {text} = await server.get('/invite/@Maya');

  expect(text).toContain('href="gymcheckfriend://invite/maya"');
});

test('the invite page is the same whether or not the handle exists', async () => {
  const server = await startTestServer();
  const unknownPage = await server.get('/invite/maya').expect(200);

  await server.createUser('maya', 'Maya Chen');

  expect((await server.get('/invite/maya')).text).toBe(unknownPage.text);
});

test('the invite page does not repeat an invalid handle', async () => {
  const server = await startTestServer();

  const {text} = await server.get('/invite/%3Cscript%3E').expect(404);

  expect(text).not.toContain('script');
});

test('the privacy page explains deletion and escapes the support address', async () => {
  const server = await startTestServer({
    config: {supportEmail: 'q&a@example.com'},
  });

  const {text} = await server.get('/privacy');

  expect(text).toMatch(/Delete account.*q&amp;a@example\.com/s);
});

test('the Apple association file covers passkeys and invite links', async () => {
  const server = await startTestServer({config: {appleTeamId: 'ABCDE12345'}});

  expect(
    await server.getBody('/.well-known/apple-app-site-association'),
  ).toEqual({
    webcredentials: {apps: ['ABCDE12345.com.gymcheckfriend']},
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.com.gymcheckfriend'],
          components: [{'/': '/invite/*'}],
        },
      ],
    },
  });
});

test('the Android association file covers passkeys and links', async () => {
  const server = await startTestServer({
    config: {androidCertFingerprints: ['AB:CD']},
  });

  expect(await server.getBody('/.well-known/assetlinks.json')).toEqual([
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'com.gymcheckfriend',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});

test.each([
  ['get', '/health'],
  ['head', '/health'],
  ['get', '/assets/pages.css'],
  ['get', '/assets/logo.svg'],
])('%s %s needs no session', async (method, path) => {
  const server = await startTestServer();

  expect((await server.send(method, path)).status).toBe(200);
});
