import {MINUTE, SECOND} from '@local-plans/core/time';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useConfigQuery} from '../../store/api';
import {CodeField} from './CodeField';
import {NewPasswordField} from './NewPasswordField';
import {ResendButton} from './ResendButton';
import {SentTo} from './SentTo';
import {useCodeForm} from './useCodeForm';
import {useNewAttempt} from './useNewAttempt';

/**
 * Finishes an attempt with `onSubmit({attemptId, code, newPassword?})`, and reports each change to
 * the attempt through `onAttempt`. `action` holds the props of its button.
 */
export function CodeForm({action, onChangeAddress, ...options}) {
  const {attempt, asksNewPassword, onAttempt} = options;
  const {t} = useTranslation();
  const {data: config} = useConfigQuery();
  const form = useCodeForm(options);
  const [start, isStarting] = useNewAttempt(onAttempt);
  const timeLeft = Date.parse(attempt.expiresAt) - useNow({step: SECOND});

  if (timeLeft <= 0 || attempt.triesLeft === 0) {
    // A sign-up has no `purpose`. Its password is kept nowhere, so it starts again from its form.
    const renew = attempt.purpose ? () => start(attempt) : onChangeAddress;
    return (
      <>
        <Banner icon="time-outline" text={t('refusals.code_expired')} />
        <Button label={t('auth.code.renew')} busy={isStarting} onPress={renew} />
      </>
    );
  }

  return (
    <>
      <SentTo email={attempt.email} onChange={onChangeAddress} />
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
