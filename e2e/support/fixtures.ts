import {test as base, expect} from '@playwright/test';
import {GRANTED_PERMISSIONS} from '../../dev/fakes/fakePermissions';
import {MINUTE_MS} from '../../src/domain/rules';
import {startTestServer} from '../../test/support/testServer';

export {expect};

// Chromium logs each refused or failed request, which many tests cause on purpose.
const EXPECTED_CONSOLE_ERROR =
  /^(Failed to load resource|WebSocket connection to)/;

/** Adds common actions to `page`. Others go through `page.evaluate` and `window.simulator`. */
function createPhone(page) {
  const waitForLaunch = () => page.waitForFunction(() => window.simulator);

  return {
    page,
    waitForLaunch,
    /** Finds exact text on the visible screen; a stack keeps earlier screens in the page. */
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    pressButton: name => page.getByRole('button', {name, exact: true}).click(),
    pressTab: name => page.getByRole('tab', {name}).click(),
    enterGym: () =>
      page.evaluate(() => window.simulator.phone.location.enterGym()),
    leaveGym: () =>
      page.evaluate(() => window.simulator.phone.location.leaveGym()),
    setOnline: isOnline =>
      page.evaluate(
        value => window.simulator.phone.network.setOnline(value),
        isOnline,
      ),
    setPermissions: update =>
      page.evaluate(
        value => window.simulator.phone.permissions.setState(value),
        update,
      ),
    listNotificationTitles: () =>
      page.evaluate(() =>
        window.simulator.phone.notifications.listShownTitles(),
      ),
    /** Resolves once the account's data and geofences are on the phone. */
    signIn: ({email}) =>
      page.evaluate(async value => {
        await window.simulator.signIn(value);
        await window.simulator.phone.backgroundFetch.runTask();
      }, email),
    async restartApp() {
      await page.reload();
      await waitForLaunch();
    },
  };
}

export const test = base.extend({
  /** For example `test.use({serverOptions: {demoData: true}})`. */
  serverOptions: [{}, {option: true}],

  async server({serverOptions}, provide) {
    const server = await startTestServer({
      passkeyOrigin: process.env.PREVIEW_URL,
      ...serverOptions,
    });
    await provide(server);
    await server.stopServer();
  },

  /**
   * Opens the app in a new browser context. With an `account` it is signed in and has
   * every permission that `permissions` does not list. A console error fails the test.
   */
  async openPhone({browser, server}, provide) {
    const errors = [];

    await provide(
      async (account?, {permissions = {}, ...contextOptions} = {}) => {
        const page = await (await browser.newContext(contextOptions)).newPage();
        page.on('pageerror', error => errors.push(error.stack));
        page.on('console', message => {
          if (
            message.type() === 'error' &&
            !EXPECTED_CONSOLE_ERROR.test(message.text())
          ) {
            errors.push(message.text());
          }
        });
        await page.goto(
          `${process.env.PREVIEW_URL}/app.html?isClockFrozen&apiUrl=${server.url}`,
        );

        const phone = createPhone(page);
        await phone.waitForLaunch();
        if (account) {
          await phone.setPermissions({...GRANTED_PERMISSIONS, ...permissions});
          await phone.signIn(account);
        }
        return phone;
      },
    );

    await Promise.all(browser.contexts().map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** Moves the clocks of the server and of every open phone. */
  async advanceClock({browser, server}, provide) {
    await provide(async minutes => {
      const time = new Date(
        (await server.getTime()).getTime() + minutes * MINUTE_MS,
      );
      await server.setTime(time);
      for (const page of browser
        .contexts()
        .flatMap(context => context.pages())) {
        await page.evaluate(
          value => window.simulator.phone.clock.setTime(value),
          time,
        );
      }
    });
  },
});
