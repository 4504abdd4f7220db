import {AppState} from 'react-native';
import type {AppLifecycle} from '../system';

// iOS is `inactive` behind a permission prompt, with the app still on screen.
function isForegroundState(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(handler) {
    let isForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        handler(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
