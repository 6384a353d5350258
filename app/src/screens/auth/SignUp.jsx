import {signUpSchema} from '@local-plans/core/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {AuthPage} from './AuthPage';
import {CodeOnlyButton} from './CodeOnlyButton';
import {EmailField} from './EmailField';
import {NewPasswordField} from './NewPasswordField';
import {TextLink} from './TextLink';
import {useGuestAttempt} from './useGuestAttempt';
import {useGuestForm} from './useGuestForm';

export function SignUp({navigation}) {
  const {t} = useTranslation();
  const [start] = useGuestAttempt();
  const form = useGuestForm({schema: signUpSchema, initialValues: {password: ''}, onSubmit: start});

  return (
    <AuthPage
      title={t('auth.signUp.title')}
      hint={t('auth.signUp.hint')}
      footer={
        <TextLink
          question={t('auth.signUp.haveAccount')}
          label={t('auth.signIn.title')}
          onPress={() => navigation.replace('SignIn')}
        />
      }>
      <EmailField {...form.emailField({next: 'password'})} />
      <NewPasswordField email={form.values.email} {...form.field('password')} />
      <Button label={t('auth.continue')} busy={form.isSubmitting} onPress={form.submit} />
      <CodeOnlyButton form={form} label={t('auth.signUp.codeOnly')} />
    </AuthPage>
  );
}
