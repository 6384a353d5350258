import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSetPasswordMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';
import {ProofPage} from './ProofPage';

export function Password({navigation}) {
  const {t} = useTranslation();
  const {hasPassword} = useSelector(selectUser);
  const [setPassword] = useSetPasswordMutation();

  return (
    <ProofPage
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      hint={t('profile.password.hint')}
      asksNewPassword
      action={{label: t('auth.password.save')}}
      onSubmit={setPassword}
      onSaved={() => navigation.goBack()}
    />
  );
}
