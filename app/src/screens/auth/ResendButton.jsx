import {SECOND} from '@local-plans/core/time';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useSendCodeMutation} from '../../store/accountApi';
import {space} from '../../theme';

/** Counts down to when the code may be sent again, then offers to. */
export function ResendButton({attempt: {attemptId, resendAt}, onAttempt}) {
  const {t} = useTranslation();
  const [sendCode, {isLoading}] = useSendCodeMutation();
  const wait = Date.parse(resendAt) - useNow({step: SECOND});
  const seconds = Math.max(1, Math.floor(wait / SECOND));

  async function resend() {
    const {data, error} = await sendCode({attemptId});
    if (error?.code === 'code_expired') onAttempt({triesLeft: 0});
    if (data) onAttempt(data);
  }

  if (wait <= 0) {
    return <Button kind="text" label={t('auth.code.resend')} busy={isLoading} onPress={resend} />;
  }
  return (
    <Text color="muted" align="center" style={styles.countdown}>
      {t('auth.code.resendIn', {time: `0:${String(seconds).padStart(2, '0')}`})}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: {paddingVertical: space.ms, fontVariant: ['tabular-nums']},
});
