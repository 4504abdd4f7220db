import {createApiClient} from '../../src/api/apiClient';
import {createHttpClient} from '../../src/api/httpClient';
import {createLiveClient, type LiveClient} from '../../src/api/liveClient';
import {createEmitter} from '../../src/domain/emitter';
import {RequestError} from '../../src/domain/requestError';
import type {ServerServices} from '../../src/services';
import {createServerPushGateway} from '../../src/services/serverPushGateway';
import type {NetworkMonitor} from '../../src/services/system';
import {createStoredValue, type DeviceMemory} from './deviceMemory';

/** Puts an airplane-mode switch in front of the production server clients. */
export function createFakeNetwork(memory: DeviceMemory, apiUrl: string) {
  const isOnline = createStoredValue(memory, 'isOnline', true);
  const changes = createEmitter<boolean>();
  const httpClient = createHttpClient(apiUrl);
  const liveClient = createLiveClient(apiUrl);

  const api = createApiClient({
    ...httpClient,
    sendRequest: config =>
      isOnline.get()
        ? httpClient.sendRequest(config)
        : Promise.reject(new RequestError('network_unavailable')),
  });
  const live: LiveClient = {
    ...liveClient,
    connect: token =>
      isOnline.get() ? liveClient.connect(token) : liveClient.disconnect(),
  };
  const serverServices: ServerServices = {
    api,
    live,
    pushGateway: createServerPushGateway(api, live),
  };
  const monitor: NetworkMonitor = {onConnectivityChange: changes.subscribe};

  return {
    ...monitor,
    serverServices,
    isOnline: isOnline.get,
    setOnline(value: boolean): Promise<void> {
      isOnline.set(value);
      return changes.emit(value);
    },
  };
}
