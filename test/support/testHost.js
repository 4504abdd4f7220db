const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {createInterface} = require('node:readline');

/**
 * Starts the process that gives each test a server of its own, and publishes its
 * address as TEST_HOST_URL. Resolves to a function that stops it.
 */
async function startTestHost() {
  const host = spawn(process.execPath, ['--import', 'tsx', 'dev/testHost.ts'], {
    cwd: path.join(__dirname, '../../server'),
    env: {...process.env, PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const startup = new AbortController();
  host.once('exit', code =>
    startup.abort(`Test host exited with code ${code}`),
  );
  process.once('exit', () => host.kill());

  const [url] = await once(createInterface(host.stdout), 'line', {
    signal: startup.signal,
  });
  process.env.TEST_HOST_URL = url;
  return () => host.kill();
}

module.exports = {startTestHost};
