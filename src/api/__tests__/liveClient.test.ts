import {createLiveClient} from '../liveClient';

const SNAPSHOT = {type: 'snapshot', items: []};

let sockets;
let client;

class FakeWebSocket {
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }
}

function receiveMessage(message, socket = sockets.at(-1)) {
  socket.onmessage?.({data: JSON.stringify(message)});
}

function acceptConnection() {
  sockets.at(-1).onopen();
  receiveMessage(SNAPSHOT);
}

function closeFromServer(code = 1006) {
  sockets.at(-1).onclose({code});
}

/** Closes the current socket and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  client = createLiveClient('https://api.example.com');
  client.connect('token-1');
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('keeps the token out of the URL', () => {
  expect(sockets[0].url).toBe('wss://api.example.com/live');
});

test('authenticates as soon as the socket opens', () => {
  sockets[0].onopen();

  expect(sockets[0].sentMessages).toEqual([{type: 'auth', token: 'token-1'}]);
});

test('ignores a late message on a replaced socket', () => {
  const handleMessage = jest.fn();
  client.onMessage(handleMessage);

  client.connect('token-2');
  receiveMessage(SNAPSHOT, sockets[0]);

  expect(handleMessage).not.toHaveBeenCalled();
});

describe('heartbeat', () => {
  test('pings after 25 seconds without a message', () => {
    acceptConnection();

    jest.advanceTimersByTime(25000);

    expect(sockets[0].sentMessages.at(-1)).toEqual({type: 'ping'});
  });

  test('keeps a socket that answers the ping', () => {
    acceptConnection();
    jest.advanceTimersByTime(25000);

    receiveMessage({type: 'pong'});
    jest.advanceTimersByTime(10000);

    expect(sockets[0].isClosed).toBe(false);
  });

  test('replaces a socket that leaves the ping unanswered for 10 seconds', () => {
    acceptConnection();

    jest.advanceTimersByTime(25000 + 10000 + 1000);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  test('replaces a socket that has no snapshot after 10 seconds', () => {
    jest.advanceTimersByTime(10000 + 1000);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });
});

describe('reconnection', () => {
  test.each([
    {random: 1, expected: [1000, 2000, 4000, 8000, 16000, 30000, 30000]},
    {random: 0, expected: [500, 1000, 2000, 4000, 8000, 15000, 15000]},
  ])('backs off with a jitter of $random', ({random, expected}) => {
    Math.random.mockReturnValue(random);

    const delaysMs = Array.from({length: 7}, measureReconnectDelayMs);

    expect(delaysMs).toEqual(expected);
  });

  test('resets the backoff after a connection that worked', () => {
    measureReconnectDelayMs();
    acceptConnection();

    receiveMessage({type: 'pong'});

    expect(measureReconnectDelayMs()).toBe(1000);
  });

  test('keeps backing off when a socket closes right after its snapshot', () => {
    measureReconnectDelayMs();

    acceptConnection();

    expect(measureReconnectDelayMs()).toBe(2000);
  });

  test('reports a refused token instead of retrying it', () => {
    const handleUnauthorized = jest.fn();
    client.onUnauthorized(handleUnauthorized);

    closeFromServer(4401);
    jest.advanceTimersByTime(60000);

    expect(handleUnauthorized).toHaveBeenCalledTimes(1);
    expect(sockets).toHaveLength(1);
  });

  test('is cancelled by disconnect', () => {
    closeFromServer();

    client.disconnect();
    jest.advanceTimersByTime(60000);

    expect(sockets).toHaveLength(1);
  });
});
