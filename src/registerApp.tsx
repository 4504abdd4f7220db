import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';
import type {Services} from './services';
import {createStore, type AppStore} from './store/createStore';
import {startTasks} from './tasks/startTasks';

/** Creates the process's one store, starts the background tasks and registers the root view. */
export function registerApp(services: Services): AppStore {
  const store = createStore(services);
  startTasks(store, services);

  const Root = () => <App services={services} store={store} />;
  AppRegistry.registerComponent(appName, () => Root);
  return store;
}
