import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * For a screen that is alone in its stack, where the button would close the app.
 * `onBack` must be stable: the latest subscription takes priority, also over an open sheet.
 */
export function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
