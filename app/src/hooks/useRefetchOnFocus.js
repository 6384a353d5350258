import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** For a tab, which stays mounted: reads its query again each time that the user comes back. */
export function useRefetchOnFocus({refetch}) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
