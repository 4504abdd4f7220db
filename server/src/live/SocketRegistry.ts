import type {Writable} from 'node:stream';
import type {WebSocket} from 'ws';
import type {OperationalLimits} from '../operationalLimits.ts';
import type {StoredSession} from '../repositories/sessions.ts';
import type {LiveServerMessage} from '../schema.generated.ts';
import {CloseCode} from './closeCodes.ts';
import {coalesceWrites} from './writeCoalescing.ts';

interface Transport {
  socket: WebSocket;
  /** The TCP connection to which `socket` writes. */
  stream: Writable;
}

interface Entry extends Transport {
  tokenHash: string;
  /** Whether the session has a push token. Holding it here saves an arrival one query per friend. */
  isSubscribed: boolean;
}

/** The authenticated /live sockets, by user. */
export class SocketRegistry {
  readonly #entriesByUserId = new Map<string, Entry[]>();
  readonly #limits: OperationalLimits;

  constructor(limits: OperationalLimits) {
    this.#limits = limits;
  }

  /** At the user's limit, closes their oldest socket, which is the likeliest to be dead. */
  addSocket(userId: string, entry: Entry): void {
    const entries = [...this.#getEntries(userId), entry];
    if (entries.length > this.#limits.socketsPerUser) {
      entries
        .shift()
        ?.socket.close(CloseCode.LIMIT_EXCEEDED, 'Too many sockets');
    }
    this.#entriesByUserId.set(userId, entries);
  }

  removeSocket(userId: string, socket: WebSocket): void {
    const entries = this.#getEntries(userId).filter(
      entry => entry.socket !== socket,
    );
    if (entries.length > 0) {
      this.#entriesByUserId.set(userId, entries);
    } else {
      this.#entriesByUserId.delete(userId);
    }
  }

  setSubscribed(session: StoredSession, isSubscribed: boolean): void {
    for (const entry of this.#getSessionEntries(session)) {
      entry.isSubscribed = isSubscribed;
    }
  }

  hasUser(userId: string): boolean {
    return this.#entriesByUserId.has(userId);
  }

  sendToSocket(transport: Transport, message: LiveServerMessage): void {
    this.#sendFrame(transport, JSON.stringify(message));
  }

  sendToSubscribedSessions(userId: string, message: LiveServerMessage): void {
    for (const entry of this.#getEntries(userId)) {
      if (entry.isSubscribed) {
        this.sendToSocket(entry, message);
      }
    }
  }

  sendToUsers(userIds: string[], message: LiveServerMessage): void {
    const frame = JSON.stringify(message);
    for (const userId of userIds) {
      for (const entry of this.#getEntries(userId)) {
        this.#sendFrame(entry, frame);
      }
    }
  }

  revokeSession(session: StoredSession): void {
    this.#revokeEntries(this.#getSessionEntries(session));
  }

  revokeUser(userId: string): void {
    this.#revokeEntries(this.#getEntries(userId));
  }

  #revokeEntries(entries: Entry[]): void {
    for (const {socket} of entries) {
      socket.close(CloseCode.INVALID_TOKEN, 'Session ended');
    }
  }

  #getEntries(userId: string): Entry[] {
    return this.#entriesByUserId.get(userId) ?? [];
  }

  #getSessionEntries({userId, tokenHash}: StoredSession): Entry[] {
    return this.#getEntries(userId).filter(
      entry => entry.tokenHash === tokenHash,
    );
  }

  #sendFrame({socket, stream}: Transport, frame: string): void {
    // A client that has stopped reading would not receive a close frame either.
    if (socket.bufferedAmount > this.#limits.bufferedBytesPerSocket) {
      socket.terminate();
    } else {
      coalesceWrites(stream);
      socket.send(frame);
    }
  }
}
