import {memo} from 'react';
import CardListItem from '../CardListItem';
import FriendStatusRow, {type FriendStatusRowProps} from './FriendStatusRow';

interface FriendStatusListItemProps extends FriendStatusRowProps {
  isFirst: boolean;
  isLast: boolean;
}

/** Memoized apart from its row, so that a change of position renders only the card. */
const FriendStatusListItem = ({
  isFirst,
  isLast,
  ...rowProps
}: FriendStatusListItemProps) => (
  <CardListItem isFirst={isFirst} isLast={isLast}>
    <FriendStatusRow {...rowProps} />
  </CardListItem>
);

export default memo(FriendStatusListItem);
