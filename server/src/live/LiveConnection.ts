import type {Writable} from 'node:stream';
import * as v from 'valibot';
import type {RawData, WebSocket} from 'ws';
import type {Context} from '../context.ts';
import {hasPushToken, type StoredSession} from '../repositories/sessions.ts';
import type {LiveClientMessage} from '../schema.generated.ts';
import {hashToken, resumeSession} from '../services/sessions.ts';
import {listFriendStatuses} from '../services/statuses.ts';
import {CloseCode} from './closeCodes.ts';

const frameSchema: v.GenericSchema<string, LiveClientMessage> = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.strictObject({type: v.literal('auth'), token: v.string()}),
    v.strictObject({type: v.literal('ping')}),
  ]),
);

/** The /live protocol on one socket: `auth`, a snapshot, then heartbeats. */
export class LiveConnection {
  readonly #context: Context;
  readonly #onAuthenticated: () => void;
  readonly #authTimer: NodeJS.Timeout;
  #session: StoredSession | undefined;
  #isAwaitingPong = false;
  #frameCount = 0;

  constructor(
    context: Context,
    readonly socket: WebSocket,
    readonly stream: Writable,
    onAuthenticated: () => void,
  ) {
    this.#context = context;
    this.#onAuthenticated = onAuthenticated;
    this.#authTimer = setTimeout(
      // A busy event loop runs timers before it reads the frames that arrived in time.
      () => setImmediate(() => this.#closeIfUnauthenticated()),
      context.limits.socketAuthTimeoutMs,
    );
    socket.on('message', data => this.#handleFrame(data));
    socket.on('ping', () => this.#countFrame());
    socket.on('pong', () => {
      this.#isAwaitingPong = false;
      this.#countFrame();
    });
    socket.on('close', () => this.#handleClose());
    // ws closes the socket on a protocol error, but without a listener the process would crash.
    socket.on('error', error =>
      context.logger.debug({err: error}, 'WebSocket protocol error'),
    );
  }

  /** Terminates the socket if it did not answer the previous heartbeat. */
  sendHeartbeat(): void {
    if (this.#isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.#isAwaitingPong = true;
    this.#frameCount = 0;
    this.socket.ping();
  }

  #closeIfUnauthenticated(): void {
    if (!this.#session) {
      this.socket.close(CloseCode.AUTH_TIMEOUT, 'Authentication timed out');
    }
  }

  #countFrame(): void {
    this.#frameCount += 1;
    if (this.#frameCount > this.#context.limits.framesPerHeartbeat) {
      this.socket.close(CloseCode.LIMIT_EXCEEDED, 'Too many frames');
    }
  }

  #handleFrame(data: RawData): void {
    this.#countFrame();
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    try {
      const result = v.safeParse(frameSchema, data.toString());
      this.#handleMessage(result.success ? result.output : undefined);
    } catch (error) {
      this.#context.logger.error({err: error}, 'Handling a /live frame failed');
      this.socket.close(CloseCode.INTERNAL_ERROR, 'Internal error');
    }
  }

  #handleMessage(message: LiveClientMessage | undefined): void {
    if (message?.type === 'auth' && !this.#session) {
      this.#handleAuth(message.token);
    } else if (message?.type === 'ping' && this.#session) {
      this.#handlePing(this.#session);
    } else {
      const expectedType = this.#session ? 'ping' : 'auth';
      this.socket.close(
        CloseCode.INVALID_MESSAGE,
        `Expected a message of type "${expectedType}"`,
      );
    }
  }

  #handleAuth(token: string): void {
    this.#session = this.#resumeSessionOrClose(hashToken(token));
    if (!this.#session) {
      return;
    }
    clearTimeout(this.#authTimer);
    this.#onAuthenticated();
    const {db, sockets} = this.#context;
    const {userId, tokenHash} = this.#session;
    const items = listFriendStatuses(this.#context, userId);
    const isSubscribed = hasPushToken(db, tokenHash);
    sockets.addSocket(userId, {
      socket: this.socket,
      stream: this.stream,
      tokenHash,
      isSubscribed,
    });
    sockets.sendToSocket(this, {type: 'snapshot', items});
  }

  #handlePing({tokenHash}: StoredSession): void {
    if (this.#resumeSessionOrClose(tokenHash)) {
      this.#context.sockets.sendToSocket(this, {type: 'pong'});
    }
  }

  #resumeSessionOrClose(tokenHash: string): StoredSession | undefined {
    const session = resumeSession(this.#context, tokenHash);
    if (!session) {
      this.socket.close(CloseCode.INVALID_TOKEN, 'Invalid token');
    }
    return session;
  }

  #handleClose(): void {
    clearTimeout(this.#authTimer);
    if (this.#session) {
      this.#context.sockets.removeSocket(this.#session.userId, this.socket);
    }
  }
}
