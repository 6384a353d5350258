import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {openInMaps} from '../../services/openInMaps';
import {toast} from '../../services/toasts';
import {space} from '../../theme';
import {MiniMap} from './MiniMap';

export function PlaceCard({plan}) {
  const {t} = useTranslation();
  const open = () => openInMaps(plan).catch(() => toast('error', t('plans.noMapApp')));

  return (
    <Card style={styles.card}>
      <MiniMap lat={plan.lat} lng={plan.lng} category={plan.category} />
      <View style={styles.row}>
        <Text selectable variant="link" style={styles.name}>
          {plan.placeName}
        </Text>
        <Button
          kind="text"
          small
          icon="navigate-outline"
          label={t('plans.openInMaps')}
          onPress={open}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  // A long name takes the whole width, and the button goes below it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.ms,
  },
  name: {flexGrow: 1, flexShrink: 1, paddingVertical: space.ms},
});
