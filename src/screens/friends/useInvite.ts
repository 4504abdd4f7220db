import {useServices} from '../../contexts/ServicesContext';
import {createInviteUrl} from '../../domain/deepLinks';
import {useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectCurrentUser} from '../../store/session/sessionSlice';

/** Returns a function that opens the share sheet with the user's invite link. */
export function useInvite(): () => void {
  const {config, sharing} = useServices();
  const handle = useAppSelector(state => selectCurrentUser(state)?.handle);
  const [shareInvite] = useAsyncAction(async () => {
    if (!handle) {
      throw new Error('Expected a finished profile; user.handle is not set');
    }
    await sharing.shareText(
      `Let’s keep each other going to the gym. I’m @${handle} on Gym Check Friend: ${createInviteUrl(config.apiUrl, handle)}`,
    );
  });
  return shareInvite;
}
