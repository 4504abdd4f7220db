import type {ServerServices} from '.';
import {createApiClient} from '../api/apiClient';
import {createHttpClient} from '../api/httpClient';
import {createLiveClient} from '../api/liveClient';
import {createServerPushGateway} from './serverPushGateway';

export function createServerServices(apiUrl: string): ServerServices {
  const api = createApiClient(createHttpClient(apiUrl));
  const live = createLiveClient(apiUrl);
  return {api, live, pushGateway: createServerPushGateway(api, live)};
}
