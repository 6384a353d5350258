import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {toast} from '../../services/toasts';
import {useSetPasswordMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';
import {ProofPage} from './ProofPage';

export function Password({navigation}) {
  const {t} = useTranslation();
  const {hasPassword} = useSelector(selectUser);
  const [setPassword] = useSetPasswordMutation();

  async function save(change) {
    const result = await setPassword(change);
    if (!result.error) {
      toast('success', t('auth.password.changed'));
      if (navigation.isFocused()) navigation.goBack();
    }
    return result;
  }

  return (
    <ProofPage
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      hint={t('profile.password.hint')}
      asksNewPassword
      action={{label: t('auth.password.save')}}
      onSubmit={save}
    />
  );
}
