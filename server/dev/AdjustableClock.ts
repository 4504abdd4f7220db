import type {Clock} from '../src/clock.ts';

/** A clock that can be set. Unless frozen, it runs on from the time that was set. */
export class AdjustableClock implements Clock {
  readonly #isFrozen: boolean;
  #offsetMs = 0;

  constructor(now: Date, isFrozen: boolean) {
    this.#isFrozen = isFrozen;
    this.setTime(now);
  }

  now(): Date {
    return new Date(this.#getBaseMs() + this.#offsetMs);
  }

  setTime(now: Date): void {
    this.#offsetMs = now.getTime() - this.#getBaseMs();
  }

  #getBaseMs(): number {
    return this.#isFrozen ? 0 : Date.now();
  }
}
