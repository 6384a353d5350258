import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {signOut} from '../../store/sessionFlow';

export function useSignOut() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return async () => {
    if (await confirm(t('profile.signOut', {returnObjects: true}))) dispatch(signOut());
  };
}
