import {addCleanup} from './cleanup';
import {startSignedInPhone} from './testPhone';

const RECORD_PATH = /^\/(visits|diary-entries)/;

// A fault receives `forward` and the request, and returns the response, or null to drop the connection.
export const forwardRequest = forward => forward();
export const loseRequest = () => null;
export const loseResponse = forward => forward().then(() => null);
export const answerError = (status, code) => () =>
  Response.json({code, message: code}, {status});
export const answerHtml = status => () =>
  new Response('<html>Sign in to the Wi-Fi</html>', {
    status,
    headers: {'Content-Type': 'text/html'},
  });

/** Limits `fault` to PUT and DELETE requests. */
export const onWrites = fault => (forward, request) =>
  request.method === 'GET' ? forward() : fault(forward, request);

/** Records, and can fail, the visit and diary requests that axios sends to the returned `apiUrl`. */
function interceptRequests(server) {
  const apiUrl = `${server.url}/intercepted`;
  const sendRequest = globalThis.fetch;
  const writes = [];
  let currentFault = forwardRequest;

  async function getResponse(request) {
    const {method, headers} = request;
    const path = request.url.slice(apiUrl.length);
    const body = request.body && (await request.text());
    const forward = ({origin = server.url, ...changes} = {}) =>
      sendRequest(origin + path, {
        method,
        body,
        headers: {...Object.fromEntries(headers), ...changes},
      });
    if (!RECORD_PATH.test(path)) {
      return forward();
    }
    if (method !== 'GET') {
      writes.push({method, path});
    }
    const response = await currentFault(forward, {method, path});
    return response ?? Promise.reject(new TypeError('Connection lost'));
  }

  globalThis.fetch = (request, options) =>
    request.url?.startsWith(apiUrl)
      ? getResponse(request)
      : sendRequest(request, options);
  addCleanup(() => {
    globalThis.fetch = sendRequest;
  });

  return {
    apiUrl,
    writes,
    setFault(fault) {
      currentFault = fault;
    },
  };
}

/** Starts a signed-in iPhone in the background, which opens no socket, on a network that can fail. */
export async function startInterceptedPhone(server, account) {
  const network = interceptRequests(server);
  const phone = await startSignedInPhone(server, account, {
    apiUrl: network.apiUrl,
    isForeground: false,
    supportsInstantAlerts: false,
  });
  return {phone, network};
}
