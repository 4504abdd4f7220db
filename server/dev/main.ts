import type {Mailer} from '../src/mailer.ts';
import {DEMO_EMAIL} from './demoData.ts';
import {DEV_SIGN_IN_CODE} from './devContext.ts';
import {startDevServer} from './devServer.ts';

const loggingMailer: Mailer = {
  async sendMail({to, subject}) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};

const {url} = await startDevServer({
  port: Number(process.env.PORT ?? 3000),
  demoData: true,
  overrides: {mailer: loggingMailer},
});

console.log(`Dev server: ${url} (in memory)`);
console.log(`Test login: ${DEMO_EMAIL}, code ${DEV_SIGN_IN_CODE}`);
