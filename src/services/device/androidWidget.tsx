import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type {WidgetSnapshot} from '../../domain/widgetSnapshot';
import {darkTheme, lightTheme} from '../../theme';
import FriendsWidget from '../../widget/FriendsWidget';
import {getWidgetContent} from '../../widget/widgetContent';
import {getNextExpiry} from '../../widget/widgetExpiry';
import type {BackgroundFetch, Clock, LocaleSettings} from '../system';
import type {HomeWidget} from '../widget';
import {ANDROID_WIDGET_NAMES} from './identifiers';

export function createAndroidWidget(
  clock: Clock,
  locale: LocaleSettings,
  scheduler: BackgroundFetch,
): HomeWidget {
  let scheduledExpiryMs: number | null = null;

  function renderThemes(
    snapshot: WidgetSnapshot | null,
    {widgetName}: WidgetInfo,
  ) {
    const size = widgetName === ANDROID_WIDGET_NAMES.small ? 'small' : 'medium';
    const content = getWidgetContent(snapshot, size, clock.now(), {
      timeZone: clock.getTimeZone(),
      uses24HourClock: locale.uses24HourClock(),
    });
    const props = {content, size} as const;
    return {
      light: <FriendsWidget {...props} colors={lightTheme.colors} />,
      dark: <FriendsWidget {...props} colors={darkTheme.colors} />,
    };
  }

  async function publishSnapshot(snapshot: WidgetSnapshot | null) {
    await Promise.all(
      Object.values(ANDROID_WIDGET_NAMES).map(widgetName =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: widgetInfo => renderThemes(snapshot, widgetInfo),
        }),
      ),
    );

    // The widget is a bitmap, so a status stays in it until the next redraw. The
    // background fetch task, which the wake-up runs, publishes the snapshot again.
    const now = clock.now();
    const expiryMs = getNextExpiry(snapshot?.friends ?? [], now)?.getTime();
    if (expiryMs !== undefined && expiryMs !== scheduledExpiryMs) {
      await scheduler.scheduleWakeUp('widget', expiryMs - now.getTime());
      scheduledExpiryMs = expiryMs;
    }
  }

  return {
    publishSnapshot,

    registerTask(loadSnapshot) {
      registerWidgetTaskHandler(
        async ({widgetAction, widgetInfo, renderWidget}) => {
          if (widgetAction !== 'WIDGET_DELETED') {
            renderWidget(renderThemes(await loadSnapshot(), widgetInfo));
          }
        },
      );
    },
  };
}
