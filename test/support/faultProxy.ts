import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {addCleanup} from './cleanup';
import {startSignedInPhone} from './testPhone';

const RECORD_PATH = /^\/(visits|diary-entries)/;

// A fault receives `forward` and the request, and returns the response, or null to drop the connection.
export const forwardRequest = forward => forward();
export const loseRequest = () => null;
export const loseResponse = forward => forward().then(() => null);
export const answerError = (status, code) => () => ({
  status,
  body: JSON.stringify({code, message: code}),
});
export const answerHtml = status => () => ({
  status,
  contentType: 'text/html',
  body: '<html>Sign in to the Wi-Fi</html>',
});

/** Limits `fault` to PUT and DELETE requests. */
export const onWrites = fault => (forward, request) =>
  request.method === 'GET' ? forward() : fault(forward, request);

async function sendRequest({method, path, body, authorization, origin}) {
  const response = await fetch(origin + path, {
    method,
    headers: {
      ...(body && {'Content-Type': 'application/json'}),
      ...(authorization && {authorization}),
    },
    body: body || undefined,
  });
  return {status: response.status, body: await response.text()};
}

/** Starts an HTTP proxy to `server` that records, and can fail, visit and diary requests. */
async function startFaultProxy(server) {
  const requests = [];
  let currentFault = forwardRequest;

  async function getResponse(incoming) {
    const request = {
      method: incoming.method,
      path: incoming.url,
      body: await text(incoming),
      authorization: incoming.headers.authorization,
      origin: server.url,
    };
    const forward = changes => sendRequest({...request, ...changes});
    if (!RECORD_PATH.test(request.path)) {
      return forward();
    }
    requests.push(request);
    return currentFault(forward, request);
  }

  const proxy = createServer(async (incoming, outgoing) => {
    // A terminated process can leave a request in flight when its server stops.
    const response = await getResponse(incoming).catch(() => null);
    if (response === null) {
      outgoing.destroy();
      return;
    }
    const {status, body, contentType = 'application/json'} = response;
    outgoing.writeHead(status, {'Content-Type': contentType}).end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => proxy.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    listWrites: () => requests.filter(({method}) => method !== 'GET'),
    setFault(fault) {
      currentFault = fault;
    },
  };
}

/** Starts a signed-in iPhone in the background, which opens no socket, behind a fault proxy. */
export async function startProxiedPhone(server, account) {
  const proxy = await startFaultProxy(server);
  const phone = await startSignedInPhone(server, account, {
    apiUrl: proxy.url,
    isForeground: false,
    supportsInstantAlerts: false,
  });
  return {phone, proxy};
}
