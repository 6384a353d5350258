import {useNavigation, useRoute} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {attemptChanged} from '../../store/registration';
import {useNewAttempt} from './useNewAttempt';

/** Like `useNewAttempt`, and goes on to the code screen unless the user has left meanwhile. */
export function useGuestAttempt() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {name} = useRoute();
  return useNewAttempt(() => {
    if (!navigation.isFocused()) return;
    dispatch(attemptChanged({from: name}));
    navigation.navigate('Code');
  });
}
