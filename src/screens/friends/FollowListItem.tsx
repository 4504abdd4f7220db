import {memo} from 'react';
import CardListItem from '../../components/CardListItem';
import PersonRow from '../../components/friends/PersonRow';
import type {Follow} from '../../domain/types';
import FollowButton from './FollowButton';
import NotifyToggle from './NotifyToggle';
import type {PersonSheetState} from './PersonSheet';

interface FollowListItemProps {
  follow: Follow;
  isFirst: boolean;
  isLast: boolean;
  onOpenSheet(sheet: PersonSheetState): void;
}

const FollowListItem = ({
  follow,
  isFirst,
  isLast,
  onOpenSheet,
}: FollowListItemProps) => {
  const isMutual = follow.isFollowing && follow.isFollower;
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <PersonRow
        person={follow}
        toggle={isMutual && <NotifyToggle follow={follow} />}
        button={
          !isMutual && (
            <FollowButton
              person={follow}
              onUnfollow={() => onOpenSheet({kind: 'unfollow', person: follow})}
            />
          )
        }
        onOpenOptions={() => onOpenSheet({kind: 'options', person: follow})}
      />
    </CardListItem>
  );
};

export default memo(FollowListItem);
