import type {PushGateway} from '../src/pushGateway.ts';
import type {ArrivalNotification} from '../src/schema.generated.ts';

/** Records every send. It drops no duplicate, so tests see the server's own daily limit. */
export class FakePushGateway implements PushGateway {
  readonly sends: {userId: string; payload: ArrivalNotification}[] = [];

  async send(userId: string, payload: ArrivalNotification): Promise<void> {
    this.sends.push({userId, payload});
  }
}
