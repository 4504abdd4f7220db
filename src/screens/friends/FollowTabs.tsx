import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import SegmentedTabs from '../../components/friends/SegmentedTabs';
import type {FollowGroup} from '../../domain/friends';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectFollowGroups,
  selectNewFollowerCount,
} from '../../store/friends/followsSlice';
import {selectIsOffline} from '../../store/sync/connectionSlice';
import NotificationsOffBanner from './NotificationsOffBanner';

const CAPTIONS = {
  following: 'Waiting for them to follow you back.',
  followers: 'Follow back to see each other’s gym status.',
};

interface FollowTabsProps {
  tab: FollowGroup;
  onSelect(tab: FollowGroup): void;
}

/** The three tabs, and the notes between them and the list. */
const FollowTabs = ({tab, onSelect}: FollowTabsProps) => {
  const groups = useAppSelector(selectFollowGroups);
  const newCount = useAppSelector(selectNewFollowerCount);
  const isOffline = useAppSelector(selectIsOffline);

  const note =
    tab === 'mutual' ? (
      <NotificationsOffBanner />
    ) : (
      <AppText variant="caption" color="onSurfaceVariant">
        {CAPTIONS[tab]}
      </AppText>
    );

  return (
    <>
      <SegmentedTabs
        tabs={[
          {key: 'mutual', title: 'Mutual', count: groups.mutual.length},
          {
            key: 'following',
            title: 'Following',
            count: groups.following.length,
          },
          {
            key: 'followers',
            title: 'Followers',
            count: groups.followers.length,
            newCount,
          },
        ]}
        selectedKey={tab}
        onSelect={onSelect}
      />
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          title="You’re offline"
          message="Changes here need a connection."
        />
      )}
      {groups[tab].length > 0 && note}
    </>
  );
};

export default FollowTabs;
