import {emailSchema} from '@local-plans/core/schemas/accounts';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {AuthPage} from './AuthPage';
import {EmailField} from './EmailField';
import {TextLink} from './TextLink';
import {useGuestAttempt} from './useGuestAttempt';
import {useGuestForm} from './useGuestForm';

/** Asks where to send a code. `purpose` is `signin` or `reset`. */
export function CodeRequest({purpose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [start] = useGuestAttempt();
  const form = useGuestForm({schema: emailSchema, onSubmit: ({email}) => start({email, purpose})});

  return (
    <AuthPage
      title={t(`auth.request.${purpose}.title`)}
      hint={t(`auth.request.${purpose}.hint`)}
      footer={
        purpose === 'signin' && (
          <TextLink
            question={t('auth.request.havePassword')}
            label={t('auth.signIn.title')}
            onPress={() => navigation.replace('SignIn')}
          />
        )
      }>
      <EmailField {...form.emailField()} />
      <Button label={t('auth.emailMeACode')} busy={form.isSubmitting} onPress={form.submit} />
    </AuthPage>
  );
}
