import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

/** Starts a loopback SMTP server that keeps each message in `inbox`. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const inbox: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      inbox.push(await text(stream));
      callback();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox,
    getLastCode: () => inbox.at(-1)?.match(/code is (\d{6})\./)?.[1],
    stop: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
}
