import {createEmitter} from '../../src/domain/emitter';
import type {WidgetSnapshot} from '../../src/domain/widgetSnapshot';
import type {HomeWidget} from '../../src/services/widget';
import {createStoredValue, type DeviceMemory} from './deviceMemory';

export function createFakeWidget(memory: DeviceMemory) {
  const snapshot = createStoredValue<WidgetSnapshot | null>(
    memory,
    'widgetSnapshot',
    null,
  );
  const redrawRequests = createEmitter();
  const widget: HomeWidget = {
    registerTask: loadSnapshot =>
      redrawRequests.subscribe(async () => snapshot.set(await loadSnapshot())),
    publishSnapshot: async value => snapshot.set(value),
  };
  return {
    ...widget,
    getSnapshot: snapshot.get,
    requestRedraw: redrawRequests.emit,
  };
}
