import {CODE_TRIES} from '@local-plans/core/limits';
import {cleanEmail, emailSchema} from '@local-plans/core/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {useForm} from '../../hooks/useForm';
import {toast} from '../../services/toasts';
import {
  useFinishAddressChangeMutation,
  useStartAddressChangeMutation,
} from '../../store/accountApi';
import {attemptChanged, attemptEnded, selectAttempt} from '../../store/registration';
import {selectUser} from '../../store/session';
import {CodeForm} from '../auth/CodeForm';
import {EmailField} from '../auth/EmailField';
import {ProofPage} from './ProofPage';

/** First the new address with a proof, and then the code that went to it, which waits through a restart. */
export function ChangeEmail({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const attempt = useSelector(selectAttempt);
  const awaitsCode = attempt?.purpose === 'address';
  const [startChange] = useStartAddressChangeMutation();
  const [finishChange] = useFinishAddressChangeMutation();
  const current = useSelector(selectUser).email;
  const address = useForm({
    schema: emailSchema,
    initialValues: {email: awaitsCode ? attempt.email : ''},
    check: ({email}) => cleanEmail(email) === current && {email: 'same_address'},
  });
  const title = t('profile.email.title');

  async function start(proof) {
    const email = address.demand('email');
    if (!email) return;
    const result = await startChange({...proof, email});
    if (result.data) {
      dispatch(attemptChanged({...result.data, email, purpose: 'address', triesLeft: CODE_TRIES}));
    }
    return result;
  }

  function finish({email}) {
    toast('success', t('profile.email.done', {email}));
    navigation.goBack();
    dispatch(attemptEnded());
  }

  if (!awaitsCode) {
    return (
      <ProofPage
        title={title}
        hint={t('profile.email.hint')}
        action={{label: t('auth.continue')}}
        onSubmit={start}>
        <EmailField
          {...address.field('email')}
          label={t('profile.email.new')}
          onSubmitEditing={undefined}
        />
      </ProofPage>
    );
  }

  return (
    <Page ground="white">
      <Header title={title} />
      <Scroll>
        <CodeForm
          attempt={attempt}
          action={{label: t('auth.code.confirm')}}
          onChangeAddress={() => dispatch(attemptEnded())}
          onSubmit={finishChange}
          onSaved={finish}
        />
      </Scroll>
    </Page>
  );
}
