import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useForm} from '../../hooks/useForm';
import {emailTyped, selectTypedEmail} from '../../store/registration';

/** A form whose address is shared by all the guest screens. `emailField(options)` gives its props. */
export function useGuestForm({schema, initialValues, onSubmit}) {
  const dispatch = useDispatch();
  const email = useSelector(selectTypedEmail);
  const form = useForm({schema, initialValues: {email, ...initialValues}, onSubmit});

  const isFocused = useIsFocused();
  const catchUp = useEffectEvent(() => form.set('email', email));
  useEffect(() => {
    if (isFocused) catchUp();
  }, [isFocused]);

  function type(text) {
    form.set('email', text);
    dispatch(emailTyped(text));
  }

  const emailField = options => ({
    ...form.field('email', options),
    autoFocus: !email,
    onChangeText: type,
  });
  return {...form, emailField};
}
