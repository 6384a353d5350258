import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {toast} from '../../services/toasts';
import {useEndSessionMutation} from '../../store/accountApi';
import {space} from '../../theme';
import {wordAge} from '../../utils/wording';
import {useSignOut} from './useSignOut';

const HANDHELD = /Android|iPhone|iPad|iOS/;

export function DeviceCard({session: {id, device, current, lastUsedAt}}) {
  const {t} = useTranslation();
  const now = useNow();
  const signOut = useSignOut();
  const [endSession, {isLoading}] = useEndSessionMutation();
  const name = device || t('profile.devices.unknown');

  async function end() {
    const {error} = await endSession(id);
    if (!error) toast('success', t('profile.devices.ended', {name}));
  }

  return (
    <Card style={styles.card}>
      <Icon name={HANDHELD.test(device) ? 'phone-portrait-outline' : 'laptop-outline'} size={24} />
      <View style={styles.words}>
        <Text variant="link">{name}</Text>
        <Text variant="caption" color={current ? 'success' : 'muted'}>
          {current
            ? t('profile.devices.current')
            : t('profile.devices.active', {age: wordAge(now - Date.parse(lastUsedAt))})}
        </Text>
      </View>
      <Button
        small
        kind="text"
        color="error"
        label={t('profile.signOut.action')}
        aria-label={t('profile.devices.end', {name: current ? t('profile.devices.current') : name})}
        busy={isLoading}
        onPress={current ? signOut : end}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingRight: space.sm},
  words: {flex: 1},
});
