import type {WidgetSize} from '../../widget/widgetContent';

// test/native/ compares these values with the native projects.

export const APP_GROUP = 'group.com.gymcheckfriend';
export const KEYCHAIN_SERVICE = 'com.gymcheckfriend.session';
export const NOTIFICATION_ICON = 'ic_notification';
export const CRASHLYTICS_MODULE = 'NativeRNFBTurboCrashlytics';

/** The class names of the Android widget providers. */
export const ANDROID_WIDGET_NAMES: Record<WidgetSize, string> = {
  small: 'SmallFriendsWidget',
  medium: 'MediumFriendsWidget',
};
