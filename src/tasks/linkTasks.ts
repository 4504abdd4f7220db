import {TODAY_URL} from '../domain/deepLinks';
import type {Services} from '../services';
import {receiveUrl} from '../store/linkThunks';
import type {TaskRunner} from './taskRunner';

export function registerLinkTasks(
  {runTask}: TaskRunner,
  {links, notifications}: Services,
) {
  links.onUrl(url => runTask(receiveUrl(url)));
  notifications.onPress(() => runTask(receiveUrl(TODAY_URL)));
}
