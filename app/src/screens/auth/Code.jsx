import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {toast} from '../../services/toasts';
import {outcomeChanged, resumeAtChanged, selectAttempt} from '../../store/registration';
import {signInAt} from '../../store/sessionFlow';
import {AuthPage} from './AuthPage';
import {CodeForm} from './CodeForm';

export function Code({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const attempt = useSelector(selectAttempt);
  const hasAttempt = Boolean(attempt);

  useEffect(() => {
    // A browser can open this screen's address directly.
    if (!hasAttempt) return void navigation.goBack();
    dispatch(resumeAtChanged('Code'));
    return navigation.addListener('beforeRemove', () => dispatch(resumeAtChanged(null)));
  }, [hasAttempt, navigation, dispatch]);

  if (!attempt) return null;
  const isReset = attempt.purpose === 'reset';

  async function finish({newPassword, ...proof}) {
    const url = isReset ? '/auth/password/reset' : '/auth/code/verify';
    const {data, error} = await dispatch(signInAt(url, {...proof, password: newPassword}));
    if (error)
      return {error: {...error, fields: error.fields && {newPassword: error.fields.password}}};

    const {created, passwordOffer} = data;
    dispatch(
      outcomeChanged({
        isUnexpectedlyNew: created && ['SignIn', 'ForgotPassword'].includes(attempt.from),
        passwordOffer,
      }),
    );
    if (created || passwordOffer) return;
    if (isReset) toast('success', t('auth.password.changed'));
    else if (attempt.from === 'SignUp')
      toast('info', t(attempt.purpose ? 'auth.signUp.known' : 'auth.signUp.knownPassword'));
  }

  return (
    <AuthPage title={t('auth.code.title')}>
      <CodeForm
        attempt={attempt}
        asksNewPassword={isReset}
        action={{label: t(isReset ? 'auth.password.save' : 'auth.code.confirm')}}
        onChangeAddress={() => navigation.goBack()}
        onSubmit={finish}
      />
    </AuthPage>
  );
}
