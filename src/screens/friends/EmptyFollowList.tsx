import EmptyState from '../../components/EmptyState';
import type {FollowGroup} from '../../domain/friends';

const CONTENT_BY_TAB = {
  mutual: {
    icon: 'account-heart',
    title: 'No mutual friends yet',
    message: 'When you follow each other, you’ll both see who’s at the gym.',
  },
  following: {
    icon: 'account-clock',
    title: 'No one to wait for',
    message: 'People you follow stay here until they follow you back.',
  },
  followers: {
    icon: 'account-arrow-left',
    title: 'No one to follow back',
    message: 'Share your invite link, and new followers will show up here.',
  },
} as const;

interface EmptyFollowListProps {
  tab: FollowGroup;
  onInvite(): void;
}

const EmptyFollowList = ({tab, onInvite}: EmptyFollowListProps) => (
  <EmptyState
    {...CONTENT_BY_TAB[tab]}
    sideIcons={['account', 'account']}
    action={{
      label: 'Invite a friend',
      icon: 'share-variant',
      onPress: onInvite,
    }}
  />
);

export default EmptyFollowList;
