import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startTestHost} from '../../test/support/testHost';

/** Builds and serves the preview and starts the test host, each on a free port. */
export default async function setUpBrowserTests() {
  // React's development build keeps its warnings, which fail the tests.
  process.env.NODE_ENV ??= 'development';
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'gym-check-friend-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: {outDir},
    preview: {port: 0},
  };

  const [stopTestHost] = await Promise.all([startTestHost(), build(config)]);
  const previewServer = await preview(config);
  process.env.PREVIEW_URL = new URL(previewServer.resolvedUrls.local[0]).origin;

  return async () => {
    stopTestHost();
    await previewServer.close();
    await rm(outDir, {recursive: true});
  };
}
