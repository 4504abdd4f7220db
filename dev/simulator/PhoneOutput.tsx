import {TODAY_URL} from '../../src/domain/deepLinks';
import {getWidgetContent} from '../../src/widget/widgetContent';
import type {FakePhone} from '../fakes/fakePhone';

function listWidgetLines({widget, clock, locale}: FakePhone): string[] {
  const timeFormat = {
    timeZone: clock.getTimeZone(),
    uses24HourClock: locale.uses24HourClock(),
  };
  const content = getWidgetContent(
    widget.getSnapshot(),
    'medium',
    clock.now(),
    timeFormat,
  );
  if (content.kind === 'message') {
    return [content.message];
  }
  const rows = content.rows.map(row => `${row.label}: ${row.statusText}`);
  return [`${content.atGymCount} at the gym now`, ...rows, content.footer];
}

/** What the app shows outside its own window. */
const PhoneOutput = ({phone}: {phone: FakePhone}) => {
  const notifications = phone.notifications.listVisible();
  const sharedItems = [
    ...phone.sharing.sharedTexts,
    ...phone.sharing.sharedFiles.map(file => file.fileName),
    ...phone.links.openedUrls,
  ];

  return (
    <>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None</p>}
      {notifications.map(({id, title}) => (
        <button
          key={id}
          className="output"
          onClick={() => phone.notifications.pressNotification()}>
          {title}
        </button>
      ))}

      <h2>Widget</h2>
      <button
        className="output"
        onClick={() => phone.links.receiveUrl(TODAY_URL)}>
        {listWidgetLines(phone).join('\n')}
      </button>

      <h2>Sent to other apps</h2>
      <p>{sharedItems.join('\n') || 'Nothing'}</p>
    </>
  );
};

export default PhoneOutput;
