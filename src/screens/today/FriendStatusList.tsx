import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import FriendStatusListItem from '../../components/today/FriendStatusListItem';
import type {FriendStatus} from '../../domain/types';
import {useAppSelector} from '../../hooks/useAppStore';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefresh} from '../../hooks/useRefresh';
import {selectTimeFormat} from '../../store/device/deviceSlice';
import {selectFriendStatuses} from '../../store/friends/friendStatusesSlice';
import {spacing} from '../../theme';
import EmptyFriendList from './EmptyFriendList';

interface FriendStatusListProps {
  /** An element from the parent, so that a status change does not render it again. */
  header: ReactElement;
  onOpenFriends(): void;
}

const FriendStatusList = ({header, onOpenFriends}: FriendStatusListProps) => {
  const statuses = useAppSelector(selectFriendStatuses);
  const timeFormat = useAppSelector(selectTimeFormat);
  const contentStyle = useContentStyle();
  const {refreshControl} = useRefresh();
  const list = useRef<FlatList<FriendStatus>>(null);
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      data={statuses}
      keyExtractor={status => status.userId}
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyFriendList onOpenFriends={onOpenFriends} />
        </View>
      }
      renderItem={({item, index}) => (
        <FriendStatusListItem
          isFirst={index === 0}
          isLast={index === statuses.length - 1}
          userId={item.userId}
          displayName={item.displayName}
          initials={item.initials}
          state={item.state}
          since={item.since}
          minutesToday={item.minutesToday}
          timeFormat={timeFormat}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  empty: {marginTop: spacing.md},
});

export default FriendStatusList;
