import {SECOND} from '@local-plans/core/time';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {toast} from '../../services/toasts';
import {useCodeDeliveryQuery} from '../../store/accountApi';
import {isDenial} from '../../store/api';
import {sizes, space} from '../../theme';

/** `waiting`, `sent` or `failed`: what the mail server has made of the latest sending of the code. */
function useDelivery({attemptId, resendAt}) {
  const [pollingInterval, setPollingInterval] = useState(0);
  const {currentData, error} = useCodeDeliveryQuery({attemptId, resendAt}, {pollingInterval});
  const delivery = currentData?.delivery ?? 'waiting';
  const due = isDenial(error) ? 0 : {waiting: SECOND, failed: 3 * SECOND, sent: 0}[delivery];
  if (due !== pollingInterval) setPollingInterval(due);
  return delivery;
}

export function SentTo({attempt, onChange}) {
  const {t} = useTranslation();
  const {email, resendAt} = attempt;
  const delivery = useDelivery(attempt);

  const [firstResendAt] = useState(resendAt);
  const isResent = delivery === 'sent' && resendAt !== firstResendAt;
  useEffect(() => {
    if (isResent) toast('success', t('auth.code.resent'));
  }, [isResent, t]);

  return (
    <View>
      <Text color="muted">
        {t(delivery === 'sent' ? 'auth.code.sentTo' : 'auth.code.sendingTo')}
      </Text>
      <View style={styles.row}>
        <Text variant="link" style={styles.address}>
          {email}
        </Text>
        {onChange && (
          <Tap onPress={onChange} style={styles.change}>
            <Text variant="link" style={styles.underlined}>
              {t('auth.code.change')}
            </Text>
          </Tap>
        )}
      </View>
      {delivery === 'failed' && (
        <Banner icon="warning-outline" text={t('auth.code.notSent')} style={styles.failure} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  address: {flexShrink: 1, minWidth: 0},
  change: {minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.ms},
  failure: {marginTop: space.md},
  underlined: {textDecorationLine: 'underline'},
});
