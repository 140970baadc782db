import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so its query would otherwise load only once. */
export function useRefreshOnFocus({
  refetch,
}: {
  refetch: () => unknown;
}): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
