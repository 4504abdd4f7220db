import {createEmitter} from '../domain/emitter';
import {SECOND_MS} from '../domain/rules';
import type {LiveClientMessage, LiveServerMessage} from './schema.generated';

export type LiveClient = ReturnType<typeof createLiveClient>;

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const CLOSE_CODE_UNAUTHORIZED = 4401;

/** Exponential backoff. The jitter spreads the reconnections after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maximumMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maximumMs * (0.5 + Math.random() / 2);
}

/** Returns a client for `/live` that stays connected from `connect` until `disconnect`. */
export function createLiveClient(apiUrl: string) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  const messages = createEmitter<LiveServerMessage>();
  const disconnections = createEmitter();
  const unauthorized = createEmitter();
  let socket: WebSocket | null = null;
  let failureCount = 0;

  // The heartbeat, the response timeout and the reconnection never overlap.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendMessage(message: LiveClientMessage) {
    socket?.send(JSON.stringify(message));
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
      disconnections.emit();
    }
  }

  function scheduleReconnect(token: string) {
    disconnect();
    replaceTimer(() => openSocket(token), getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function expectResponse(token: string) {
    replaceTimer(() => scheduleReconnect(token), RESPONSE_TIMEOUT_MS);
  }

  function sendHeartbeat(token: string) {
    sendMessage({type: 'ping'});
    expectResponse(token);
  }

  function openSocket(token: string) {
    socket = new WebSocket(url);
    expectResponse(token);
    socket.onopen = () => sendMessage({type: 'auth', token});
    socket.onmessage = event => {
      const message: LiveServerMessage = JSON.parse(event.data);
      // A socket that closes right after its snapshot still counts as a failure.
      if (message.type !== 'snapshot') {
        failureCount = 0;
      }
      replaceTimer(() => sendHeartbeat(token), HEARTBEAT_INTERVAL_MS);
      messages.emit(message);
    };
    socket.onclose = event => {
      if (event.code === CLOSE_CODE_UNAUTHORIZED) {
        disconnect();
        unauthorized.emit();
      } else {
        scheduleReconnect(token);
      }
    };
  }

  return {
    /** Opens a new socket now, replacing any current one. */
    connect(token: string) {
      disconnect();
      failureCount = 0;
      openSocket(token);
    },
    disconnect,
    onMessage: messages.subscribe,
    onDisconnect: disconnections.subscribe,
    onUnauthorized: unauthorized.subscribe,
  };
}
