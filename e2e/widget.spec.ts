import {TODAY_URL} from '../src/domain/deepLinks';
import {getWidgetContent} from '../src/widget/widgetContent';
import {START_TIME, TIME_ZONE} from '../test/support/testServer';
import {expect, test} from './support/fixtures';

async function readWidgetContent({page}) {
  const snapshot = await page.evaluate(() =>
    window.simulator.phone.widget.getSnapshot(),
  );
  return getWidgetContent(snapshot, 'small', new Date(START_TIME), {
    timeZone: TIME_ZONE,
    uses24HourClock: true,
  });
}

test('acceptance check 9: the widget shows two friends by name or initials and opens Today', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createAccount('sam');
  const maya = await server.createFriend(sam, 'maya', {
    displayName: 'Maya Chen',
  });
  await server.createFriend(sam, 'leo', {displayName: 'Leo Martins'});
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(maya);

  await mayaPhone.pressButton('Check in');
  await server.simulateArrival('leo');
  await expect
    .poll(() => readWidgetContent(samPhone))
    .toMatchObject({
      atGymCount: 2,
      rows: [{label: 'Leo Martins'}, {label: 'Maya Chen'}],
    });

  await samPhone.pressTab('Settings');
  await samPhone.page.getByRole('switch', {name: 'Initials only'}).click();
  await expect
    .poll(() => readWidgetContent(samPhone))
    .toMatchObject({atGymCount: 2, rows: [{label: 'LM'}, {label: 'MC'}]});

  await samPhone.page.evaluate(
    url => window.simulator.phone.links.receiveUrl(url),
    TODAY_URL,
  );
  await expect(
    samPhone.page.getByRole('tab', {name: 'Today', selected: true}),
  ).toBeVisible();
});
