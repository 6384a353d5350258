import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {wordRefusal} from '../../services/toasts';
import {draftDropped} from '../../store/unsent';
import {space} from '../../theme';

// Any other, such as being offline, is told in a toast when it happens and may have passed since.
const LASTING_REASONS = ['cannot_message', 'chat_archived', 'members_only', 'banned'];

/** Why a draft was not sent, and its ways out. `onRetry` is null where retrying cannot help. */
export function SendFailure({draft, onRetry}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const code = draft.failure;
  const reason = LASTING_REASONS.includes(code) ? ` · ${wordRefusal({code})}` : '';

  return (
    <View style={styles.failure}>
      <Text variant="chip" color="error" align="right">
        {t('chat.notSent') + reason}
      </Text>
      <View style={styles.actions}>
        <Button
          kind="text"
          small
          color="muted"
          label={t('chat.discard')}
          onPress={() => dispatch(draftDropped(draft.clientId))}
        />
        {onRetry && (
          <Button
            kind="text"
            small
            icon="refresh"
            label={t('common.retry')}
            onPress={() => onRetry(draft)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {alignItems: 'flex-end', paddingTop: space.xs},
  actions: {flexDirection: 'row', gap: space.sm, marginRight: -space.sm},
});
