import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {wordRefusal} from '../../services/toasts';
import {space} from '../../theme';

/** Why a draft was not sent, and its ways out. `onRetry` is null where retrying cannot help. */
export function SendFailure({code, onRetry, onDiscard}) {
  const {t} = useTranslation();
  const reason = code === 'interrupted' ? '' : ` · ${wordRefusal({code})}`;

  return (
    <View style={styles.failure}>
      <Text variant="chip" color="error" align="right">
        {t('chat.notSent') + reason}
      </Text>
      <View style={styles.actions}>
        <Button kind="text" small color="muted" label={t('chat.discard')} onPress={onDiscard} />
        {onRetry && (
          <Button kind="text" small icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {alignItems: 'flex-end', paddingTop: space.xs},
  actions: {flexDirection: 'row', gap: space.sm, marginRight: -space.sm},
});
