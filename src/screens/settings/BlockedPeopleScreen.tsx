import {FlatList} from 'react-native';
import AppText from '../../components/AppText';
import CardListItem from '../../components/CardListItem';
import EmptyState from '../../components/EmptyState';
import LoadError from '../../components/LoadError';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import SkeletonRows from '../../components/SkeletonRows';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRemoteList} from '../../hooks/useRemoteList';
import type {AppScreenProps} from '../../navigation/types';
import {listBlockedProfiles} from '../../store/friends/followThunks';
import BlockedPersonRow from '../friends/BlockedPersonRow';

const BlockedPeopleScreen = ({navigation}: AppScreenProps<'BlockedPeople'>) => {
  const {items, setItems, errorMessage, isLoading, reloadItems} =
    useRemoteList(listBlockedProfiles);
  const contentStyle = useContentStyle();
  const profiles = items ?? [];

  function removeProfile(userId: string) {
    setItems(current => current && current.filter(({id}) => id !== userId));
  }

  function renderEmptyList() {
    if (items !== null) {
      return (
        <EmptyState
          icon="shield-account"
          title="You haven’t blocked anyone"
          message="To block someone, open the menu beside their name in Friends."
          action={{
            label: 'Go to Friends',
            variant: 'tonal',
            onPress: () => navigation.popTo('MainTabs', {screen: 'Friends'}),
          }}
        />
      );
    }
    return errorMessage === null ? (
      <SkeletonRows label="Loading blocked people" />
    ) : (
      <LoadError
        title="Can’t load blocked people"
        message={errorMessage}
        onRetry={reloadItems}
        isRetrying={isLoading}
      />
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Blocked people" onBack={navigation.goBack} />
      <FlatList
        data={profiles}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          profiles.length > 0 ? (
            <AppText variant="caption" color="onSurfaceVariant">
              They can’t find you or see your status. Unblocking doesn’t make
              you friends again.
            </AppText>
          ) : undefined
        }
        ListEmptyComponent={renderEmptyList()}
        renderItem={({item, index}) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === profiles.length - 1}>
            <BlockedPersonRow profile={item} onUnblocked={removeProfile} />
          </CardListItem>
        )}
      />
    </ScreenContainer>
  );
};

export default BlockedPeopleScreen;
