import Config from 'react-native-config';
import {version} from '../../../package.json';
import type {AppConfig} from '../system';

function getRequiredSetting(name: string): string {
  const value = Config[name]?.trim();
  if (!value) {
    throw new Error(`${name} is missing from the build's .env file`);
  }
  return value;
}

export function readAppConfig(): AppConfig {
  const apiUrl = getRequiredSetting('API_URL').replace(/\/+$/, '');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must use HTTPS in a release build; got ${apiUrl}`);
  }
  return {
    apiUrl,
    supportEmail: getRequiredSetting('SUPPORT_EMAIL'),
    appVersion: version,
  };
}

export function hasGoogleMapsKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
