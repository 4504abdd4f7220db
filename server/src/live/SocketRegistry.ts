import type {WebSocket} from 'ws';
import type {OperationalLimits} from '../operationalLimits.ts';
import type {StoredSession} from '../repositories/sessions.ts';
import type {LiveServerMessage} from '../schema.generated.ts';
import {CloseCode} from './closeCodes.ts';

interface Entry {
  socket: WebSocket;
  tokenHash: string;
}

/** The authenticated /live sockets, by user. */
export class SocketRegistry {
  readonly #entriesByUserId = new Map<string, Entry[]>();
  readonly #limits: OperationalLimits;

  constructor(limits: OperationalLimits) {
    this.#limits = limits;
  }

  /** At the user's limit, closes their oldest socket, which is the likeliest to be dead. */
  addSocket({userId, tokenHash}: StoredSession, socket: WebSocket): void {
    const entries = [...this.#getEntries(userId), {socket, tokenHash}];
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

  hasUser(userId: string): boolean {
    return this.#entriesByUserId.has(userId);
  }

  sendToSocket(socket: WebSocket, message: LiveServerMessage): void {
    this.#sendFrame(socket, JSON.stringify(message));
  }

  sendToSession(session: StoredSession, message: LiveServerMessage): void {
    for (const {socket} of this.#getSessionEntries(session)) {
      this.sendToSocket(socket, message);
    }
  }

  sendToUsers(userIds: string[], message: LiveServerMessage): void {
    const frame = JSON.stringify(message);
    for (const userId of userIds) {
      for (const {socket} of this.#getEntries(userId)) {
        this.#sendFrame(socket, frame);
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

  #sendFrame(socket: WebSocket, frame: string): void {
    // A client that has stopped reading would not receive a close frame either.
    if (socket.bufferedAmount > this.#limits.bufferedBytesPerSocket) {
      socket.terminate();
    } else {
      socket.send(frame);
    }
  }
}
