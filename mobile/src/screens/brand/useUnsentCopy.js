import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { readStored, writeStored } from '../../storage/store';

const storageKeyOf = ({ params: { id, from = '' } }) => `product-form ${id} ${from}`;

/** What was typed here when the app last closed or the sign-in expired: `{ version, typed }`. */
export const unsentCopyAt = route => readStored(storageKeyOf(route));

/** Keeps `copy` on the device until the editor is left. A phone may close the app for its camera. */
export function useUnsentCopy(copy) {
  const navigation = useNavigation();
  const route = useRoute();
  const key = storageKeyOf(route);
  const text = JSON.stringify(copy);
  useEffect(() => writeStored(key, text && JSON.parse(text)), [key, text]);
  useEffect(
    () => () => {
      const wasLeft = navigation.getState()?.routes.every(other => other.key !== route.key);
      if (wasLeft) writeStored(key, undefined);
    },
    [navigation, key, route.key],
  );
}
