import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {Text} from '../../components/Text';
import {selectAttempt} from '../../store/registration';
import {selectUser} from '../../store/session';
import {CodeForm} from '../auth/CodeForm';
import {useNewAttempt} from '../auth/useNewAttempt';
import {PasswordProof} from './PasswordProof';

/** A change that needs the current password or a fresh code, either of which `onSubmit` gets. */
export function ProofPage({title, hint, children, ...form}) {
  const {t} = useTranslation();
  const {email, hasPassword} = useSelector(selectUser);
  const attempt = useSelector(selectAttempt);
  const [isByCode, setByCode] = useState(false);
  const [start, isStarting] = useNewAttempt(() => setByCode(true));

  return (
    <Page ground="white">
      <Header title={title} />
      <Scroll>
        <Text color="muted">{hint}</Text>
        {children}
        {isByCode && attempt ? (
          <CodeForm attempt={attempt} {...form} />
        ) : (
          <>
            {hasPassword && <PasswordProof email={email} {...form} />}
            <Button
              kind={hasPassword ? 'text' : 'solid'}
              icon="mail-outline"
              label={t(hasPassword ? 'profile.codeInstead' : 'auth.emailMeACode')}
              busy={isStarting}
              onPress={() => start({email, purpose: 'proof'})}
            />
          </>
        )}
      </Scroll>
    </Page>
  );
}
