import {
  CommonActions,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppNavigation} from './useAppNavigation';

/** While `hasChanges`, blocks any navigation that would remove the screen until `leaveScreen` is called. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [allowedAction, setAllowedAction] = useState<NavigationAction>();
  const isLeaving = allowedAction !== undefined;

  usePreventRemove(hasChanges && !isLeaving, ({data}) =>
    setBlockedAction(data.action),
  );

  // Dispatched after the render that lifts the guard.
  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction);
    }
  }, [allowedAction, navigation]);

  return {
    isLeaving,
    isBlocked: blockedAction !== undefined && !isLeaving,
    /** Continues the blocked navigation, or else goes back. Repeated calls have no effect. */
    leaveScreen: () =>
      setAllowedAction(
        action => action ?? blockedAction ?? CommonActions.goBack(),
      ),
    cancelLeaving: () => setBlockedAction(undefined),
  };
}
