import {MINUTE, SECOND} from '@local-plans/core/time';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useConfigQuery} from '../../store/api';
import {attemptChanged} from '../../store/registration';
import {CodeField} from './CodeField';
import {NewPasswordField} from './NewPasswordField';
import {ResendButton} from './ResendButton';
import {SentTo} from './SentTo';
import {useCodeForm} from './useCodeForm';
import {useNewAttempt} from './useNewAttempt';

// Any other attempt began with a password or a proof. Neither is kept, so it restarts from its form.
const NEEDS_ONLY_AN_ADDRESS = ['signin', 'reset', 'proof'];

/**
 * Finishes the stored attempt with `onSubmit({attemptId, code, newPassword?})`. `action` holds the
 * props of its button.
 */
export function CodeForm({action, onChangeAddress, ...options}) {
  const {attempt, asksNewPassword} = options;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const onAttempt = changes => dispatch(attemptChanged(changes));
  const {data: config} = useConfigQuery();
  const form = useCodeForm({...options, onAttempt});
  const [start, isStarting] = useNewAttempt();
  const timeLeft = Date.parse(attempt.expiresAt) - useNow({step: SECOND});

  if (timeLeft <= 0 || attempt.triesLeft === 0) {
    const renew = NEEDS_ONLY_AN_ADDRESS.includes(attempt.purpose)
      ? () => start(attempt)
      : onChangeAddress;
    return (
      <>
        <Banner icon="time-outline" text={t('refusals.code_expired')} />
        <Button label={t('auth.code.renew')} busy={isStarting} onPress={renew} />
      </>
    );
  }

  return (
    <>
      <SentTo attempt={attempt} onChange={onChangeAddress} />
      {config?.mailIsPrinted && (
        <Banner tone="info" icon="terminal-outline" text={t('auth.code.printed')} />
      )}
      <CodeField {...form.codeField} />
      <Text variant="caption" color="muted">
        {t('auth.code.expiry', {minutes: Math.max(1, Math.round(timeLeft / MINUTE))})}
      </Text>
      {asksNewPassword && (
        <NewPasswordField
          label={t('auth.password.new')}
          email={attempt.email}
          {...form.field('newPassword')}
        />
      )}
      <Button
        {...action}
        disabled={!form.canSubmit}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendButton attempt={attempt} onAttempt={onAttempt} />
    </>
  );
}
