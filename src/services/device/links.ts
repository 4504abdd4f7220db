import {Linking} from 'react-native';
import type {Links} from '../system';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openUrl: url => Linking.openURL(url),

  onUrl(handler) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      handler(url),
    );
    return () => subscription.remove();
  },
};
