import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'react-redux';
import type {FollowGroup} from '../../domain/friends';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectIsForeground} from '../../store/device/deviceSlice';
import {
  followersSeen,
  selectFollowGroups,
  selectNewFollowerCount,
} from '../../store/friends/followsSlice';
import type {RootState} from '../../store/types';

/** Holds the selected tab, and clears the badge while the followers are on screen. */
export function useFollowTab() {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const newFollowerCount = useAppSelector(selectNewFollowerCount);
  const [tab, setTab] = useState<FollowGroup>('mutual');

  // The groups are read only on focus, so the tab never changes while it is in use.
  useFocusEffect(
    useCallback(() => {
      const {mutual, followers} = selectFollowGroups(store.getState());
      if (mutual.length === 0 && followers.length > 0) {
        setTab('followers');
      }
    }, [store]),
  );

  useFocusEffect(
    useCallback(() => {
      if (tab === 'followers' && isForeground && newFollowerCount > 0) {
        dispatch(followersSeen());
      }
    }, [dispatch, isForeground, newFollowerCount, tab]),
  );

  return [tab, setTab] as const;
}
