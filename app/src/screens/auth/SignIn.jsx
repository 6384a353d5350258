import {signInSchema} from '@local-plans/core/schemas/accounts';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {resumeAtChanged} from '../../store/registration';
import {signInAt} from '../../store/sessionFlow';
import {AuthPage} from './AuthPage';
import {CodeOnlyButton} from './CodeOnlyButton';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {TextLink} from './TextLink';
import {useGuestForm} from './useGuestForm';

export function SignIn({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const form = useGuestForm({
    schema: signInSchema,
    initialValues: {password: ''},
    onSubmit: credentials => dispatch(signInAt('/auth/signin', credentials)),
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(resumeAtChanged(null))),
    [navigation, dispatch],
  );

  return (
    <AuthPage
      title={t('auth.signIn.title')}
      hint={t('auth.signIn.hint')}
      footer={
        <TextLink
          question={t('auth.signIn.newHere')}
          label={t('auth.signUp.title')}
          onPress={() => navigation.replace('SignUp')}
        />
      }>
      <EmailField {...form.emailField({next: 'password'})} />
      <PasswordField {...form.field('password')} />
      <Button label={t('auth.signIn.action')} busy={form.isSubmitting} onPress={form.submit} />
      <CodeOnlyButton form={form} label={t('auth.emailMeACode')} />
      <Button
        kind="text"
        label={t('auth.signIn.forgot')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </AuthPage>
  );
}
