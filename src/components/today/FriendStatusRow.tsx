import {memo} from 'react';
import {View} from 'react-native';
import {
  formatClockTime,
  formatMinutes,
  type TimeFormat,
} from '../../domain/format';
import type {FriendStatus} from '../../domain/types';
import Avatar from '../Avatar';
import FadeIn from '../FadeIn';
import RowContent from '../RowContent';
import StatusChip from '../StatusChip';

// Separate values, not the status object, so that an unchanged row skips rendering.
export interface FriendStatusRowProps extends Pick<
  FriendStatus,
  'userId' | 'displayName' | 'initials' | 'state' | 'since' | 'minutesToday'
> {
  timeFormat: TimeFormat;
}

function describeStatus({
  state,
  since,
  timeFormat,
}: FriendStatusRowProps): string {
  if (since !== null) {
    return `At the gym since ${formatClockTime(since, timeFormat)}`;
  }
  return state === 'visited' ? 'Visited today' : 'Not yet today';
}

const FriendStatusRow = (props: FriendStatusRowProps) => {
  const {userId, displayName, initials, state, minutesToday} = props;
  const description = describeStatus(props);
  const duration = formatMinutes(minutesToday);
  const chips = {
    atGym: <StatusChip tone="live" label={duration} />,
    visited: <StatusChip icon="check" label={duration} />,
    none: null,
  };

  const row = (
    <View
      accessible
      role="group"
      aria-label={`${displayName}, ${description}${state === 'none' ? '' : `, ${duration}`}`}>
      <RowContent
        title={displayName}
        subtitle={description}
        leading={
          <Avatar
            userId={userId}
            initials={initials}
            isAtGym={state === 'atGym'}
          />
        }
        trailing={chips[state]}
      />
    </View>
  );
  return state === 'atGym' ? <FadeIn>{row}</FadeIn> : row;
};

export default memo(FriendStatusRow);
