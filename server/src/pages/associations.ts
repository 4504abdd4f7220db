import type {AppConfig} from '../config.ts';
import {APPLICATION_ID} from '../product.ts';

export function getAppleAssociation({appleTeamId}: AppConfig): object {
  const appIds = appleTeamId ? [`${appleTeamId}.${APPLICATION_ID}`] : [];
  return {
    webcredentials: {apps: appIds},
    applinks: {details: [{appIDs: appIds, components: [{'/': '/invite/*'}]}]},
  };
}

export function getAndroidAssetLinks({
  androidCertFingerprints,
}: AppConfig): object[] {
  if (androidCertFingerprints.length === 0) {
    return [];
  }
  return [
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
