import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PersonLine} from '../../components/PersonLine';
import {toast} from '../../services/toasts';
import {useLiftBlockMutation} from '../../store/blocksApi';
import {space} from '../../theme';

export function BlockedRow({person}) {
  const {t} = useTranslation();
  const [liftBlock, {isLoading}] = useLiftBlockMutation();
  const name = person.displayName;

  async function unblock() {
    const {error} = await liftBlock(person.id);
    if (!error) toast('success', t('safety.blocked.lifted', {name}));
  }

  return (
    <Card style={styles.row}>
      <PersonLine person={person} style={styles.person} />
      <Button
        small
        kind="outline"
        label={t('safety.blocked.lift')}
        aria-label={t('safety.blocked.liftName', {name})}
        busy={isLoading}
        onPress={unblock}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms, padding: space.ms},
  person: {flex: 1},
});
