import {CODE_TRIES} from '@local-plans/core/limits';
import {cleanEmail, emailSchema} from '@local-plans/core/schemas/accounts';
import {useState} from 'react';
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
import {attemptChanged, selectAttempt} from '../../store/registration';
import {selectUser} from '../../store/session';
import {CodeForm} from '../auth/CodeForm';
import {EmailField} from '../auth/EmailField';
import {ProofPage} from './ProofPage';

/** First the new address with a proof, and then the code that went to it. */
export function ChangeEmail({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const attempt = useSelector(selectAttempt);
  const [startedId, setStartedId] = useState(null);
  const [startChange] = useStartAddressChangeMutation();
  const [finishChange] = useFinishAddressChangeMutation();
  const current = useSelector(selectUser).email;
  const address = useForm({
    schema: emailSchema,
    initialValues: {email: ''},
    check: ({email}) => cleanEmail(email) === current && {email: 'same_address'},
  });
  const title = t('profile.email.title');

  async function start(proof) {
    const email = address.demand('email');
    if (!email) return;
    const result = await startChange({...proof, email});
    if (result.data) {
      dispatch(attemptChanged({...result.data, email, purpose: null, triesLeft: CODE_TRIES}));
      setStartedId(result.data.attemptId);
    }
    return result;
  }

  function finish({email}) {
    toast('success', t('profile.email.done', {email}));
    navigation.goBack();
  }

  if (attempt?.attemptId !== startedId) {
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
          onChangeAddress={() => setStartedId(null)}
          onSubmit={finishChange}
          onSaved={finish}
        />
      </Scroll>
    </Page>
  );
}
