import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PersonLine} from '../../components/PersonLine';
import {toast} from '../../services/toasts';
import {space} from '../../theme';

export function BarredRow({person, words, onLift}) {
  const {t} = useTranslation();
  const [isLifting, setLifting] = useState(false);
  const name = person.displayName;

  async function lift() {
    setLifting(true);
    const {error} = await onLift(person.id);
    setLifting(false);
    if (!error) toast('success', t(`${words}.lifted`, {name}));
  }

  return (
    <Card style={styles.row}>
      <PersonLine person={person} style={styles.person} />
      <Button
        small
        kind="outline"
        label={t(`${words}.lift`)}
        aria-label={t(`${words}.liftName`, {name})}
        busy={isLifting}
        onPress={lift}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms, padding: space.ms},
  person: {flex: 1},
});
