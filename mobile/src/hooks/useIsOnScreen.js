import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also usable outside any screen, where it is always true. */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(event => navigation?.addListener(event, listener));
      return () => removers.forEach(remove => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
