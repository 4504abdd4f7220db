import PersonRow from '../../components/friends/PersonRow';
import type {Person} from '../../domain/friends';
import type {Profile} from '../../domain/types';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectFollowByUserId} from '../../store/friends/followsSlice';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import FollowButton from './FollowButton';
import type {PersonSheetState} from './PersonSheet';

interface FoundProfileProps {
  profile: Profile;
  onOpenSheet(sheet: PersonSheetState): void;
}

function describeRelationship({isFollowing, isFollower}: Person) {
  if (isFollowing) {
    return isFollower ? 'You’re friends' : 'You follow them';
  }
  return isFollower ? 'Follows you' : undefined;
}

const FoundProfile = ({
  profile: {id, ...names},
  onOpenSheet,
}: FoundProfileProps) => {
  const isCurrentUser = useAppSelector(
    state => selectCurrentUser(state)?.id === id,
  );
  const follow = useAppSelector(state => selectFollowByUserId(state, id));
  const person = follow ?? {
    userId: id,
    ...names,
    isFollowing: false,
    isFollower: false,
  };

  if (isCurrentUser) {
    return (
      <PersonRow
        person={person}
        note="That’s you. Invite a friend to follow you."
      />
    );
  }
  return (
    <PersonRow
      person={person}
      note={describeRelationship(person)}
      button={
        <FollowButton
          person={person}
          onUnfollow={() => onOpenSheet({kind: 'unfollow', person})}
        />
      }
      onOpenOptions={() => onOpenSheet({kind: 'options', person})}
    />
  );
};

export default FoundProfile;
