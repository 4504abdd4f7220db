import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import HandleSearchField from '../components/friends/HandleSearchField';
import ScreenContainer from '../components/ScreenContainer';
import SectionHeader from '../components/SectionHeader';
import type {Follow} from '../domain/types';
import {useAppSelector} from '../hooks/useAppStore';
import {useContentStyle} from '../hooks/useContentStyle';
import {useRefresh} from '../hooks/useRefresh';
import type {TabScreenProps} from '../navigation/types';
import {selectFollowGroups} from '../store/friends/followsSlice';
import {selectHasLoadedFollows} from '../store/sync/syncSlice';
import {spacing} from '../theme';
import EmptyFollowList from './friends/EmptyFollowList';
import FollowLimitBanner from './friends/FollowLimitBanner';
import FollowListItem from './friends/FollowListItem';
import FollowListLoader from './friends/FollowListLoader';
import FollowTabs from './friends/FollowTabs';
import PersonSheet, {type PersonSheetState} from './friends/PersonSheet';
import SearchResult from './friends/SearchResult';
import {useFollowTab} from './friends/useFollowTab';
import {useHandleSearch} from './friends/useHandleSearch';
import {useInvite} from './friends/useInvite';

const FriendsScreen = ({navigation, route}: TabScreenProps<'Friends'>) => {
  const [tab, setTab] = useFollowTab();
  const follows = useAppSelector(selectFollowGroups)[tab];
  const hasLoaded = useAppSelector(selectHasLoadedFollows);
  const {query, search, changeQuery, submitQuery} = useHandleSearch();
  const [sheet, setSheet] = useState<PersonSheetState | null>(null);
  const shareInvite = useInvite();
  const contentStyle = useContentStyle();
  const {refreshControl} = useRefresh();
  const list = useRef<FlatList<Follow>>(null);
  useScrollToTop(list);

  // A sheet is in a portal, so it would cover the screen that a notification opens.
  useEffect(
    () => navigation.addListener('blur', () => setSheet(null)),
    [navigation],
  );

  const inviteHandle = route.params?.handle;
  useEffect(() => {
    if (inviteHandle !== undefined) {
      setSheet(null);
      submitQuery(`@${inviteHandle}`);
      list.current?.scrollToOffset({offset: 0, animated: false});
      // Clearing the parameter lets the same link work a second time.
      navigation.setParams({handle: undefined});
    }
  }, [inviteHandle, navigation, submitQuery]);

  const header = (
    <View style={styles.header}>
      <SectionHeader title="Friends" variant="screenTitle">
        <Button
          label="Invite"
          icon="share-variant"
          variant="surface"
          size="small"
          onPress={shareInvite}
        />
      </SectionHeader>
      <HandleSearchField
        value={query}
        onChange={changeQuery}
        onSubmit={() => submitQuery(query)}
      />
      <SearchResult
        search={search}
        onSubmit={() => submitQuery(query)}
        onOpenSheet={setSheet}
      />
      {(tab !== 'mutual' || search.status === 'found') && <FollowLimitBanner />}
      {hasLoaded && <FollowTabs tab={tab} onSelect={setTab} />}
    </View>
  );

  return (
    <ScreenContainer>
      <FlatList
        ref={list}
        data={follows}
        keyExtractor={follow => follow.userId}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            {hasLoaded ? (
              <EmptyFollowList tab={tab} onInvite={shareInvite} />
            ) : (
              <FollowListLoader />
            )}
          </View>
        }
        renderItem={({item, index}) => (
          <FollowListItem
            follow={item}
            isFirst={index === 0}
            isLast={index === follows.length - 1}
            onOpenSheet={setSheet}
          />
        )}
      />
      {sheet && (
        <PersonSheet
          {...sheet}
          onChange={setSheet}
          onBlocked={() => changeQuery('')}
        />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  empty: {marginTop: spacing.md},
});

export default FriendsScreen;
