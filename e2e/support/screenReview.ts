import AxeBuilder from '@axe-core/playwright';
import {expect} from './fixtures';

/** Demo data on a Thursday evening. */
export const DEMO_SERVER = {demoData: true, now: '2027-01-21T18:42:00+01:00'};

const DEVICES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 430, height: 932, insets: {top: 59, bottom: 34}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
];

async function listSeriousViolations(page, colorScheme) {
  const axe = new AxeBuilder({page}).setLegacyMode();
  if (colorScheme === 'dark') {
    // The themes differ in color only.
    axe.withRules('color-contrast');
  } else {
    // Keyboard focus is a browser concern: a phone scrolls by touch and hides inactive tabs natively.
    axe.disableRules(['scrollable-region-focusable', 'aria-hidden-focus']);
  }
  const {violations} = await axe.analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

async function saveScreenshots(page, name) {
  const session = await page.context().newCDPSession(page);
  for (const {width, height, insets} of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    await waitForStableFrame(page);
    await page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/${name}-${width}.png`,
    });
  }
}

/** Resolves once fonts have loaded and the page has not changed for several frames. */
export function waitForStableFrame(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    let previousHtml;
    while (unchangedFrameCount < 8) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      unchangedFrameCount = html === previousHtml ? unchangedFrameCount + 1 : 0;
      previousHtml = html;
    }
  });
}

/**
 * Checks the visible screen with axe, light and dark. When SCREENSHOT_DIRECTORY is
 * set, saves it instead as `<name>-<scheme>-<width>.png`.
 */
export async function reviewScreen({page}, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    if (process.env.SCREENSHOT_DIRECTORY) {
      await saveScreenshots(page, `${name}-${colorScheme}`);
    } else {
      await waitForStableFrame(page);
      expect(
        await listSeriousViolations(page, colorScheme),
        `${name}, ${colorScheme}`,
      ).toEqual([]);
    }
  }
}
